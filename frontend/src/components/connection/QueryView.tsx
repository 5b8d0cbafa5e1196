import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorText } from '../../utils/errorText';
import { ErrorState } from '../common';
import { StaleDataBanner } from './StaleDataBanner';

type Props<Data> = {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  /** For a query whose screen already has an offline banner. */
  hideOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query as loading, failed, or loaded with the age of stale data. */
export function QueryView<Data>({
  query,
  skeleton,
  hideOfflineBanner,
  children,
}: Props<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        {!hideOfflineBanner && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!query.error) return skeleton;
  return (
    <ErrorState message={getErrorText(query.error)} onRetry={query.refetch} />
  );
}
