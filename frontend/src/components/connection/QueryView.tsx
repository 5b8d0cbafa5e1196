import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLastError } from '../../hooks/useLastError';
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
  const error = useLastError(query);
  if (query.data !== undefined) {
    return (
      <>
        {!hideOfflineBanner && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!error) return skeleton;
  return (
    <ErrorState
      message={getErrorText(error)}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
    />
  );
}
