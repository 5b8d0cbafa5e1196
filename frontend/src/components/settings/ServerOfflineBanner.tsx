import { useServerUpdatedAt } from '../../hooks/useServerUpdatedAt';
import { StaleDataBanner } from '../connection/StaleDataBanner';

/** Gives the age of the current hub's details while the server is unreachable. */
export function ServerOfflineBanner() {
  const dataUpdatedAt = useServerUpdatedAt();
  return <StaleDataBanner query={{ error: null, dataUpdatedAt }} />;
}
