import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * The error of a query that has no data. The library clears it during each retry, which would
 * flash a skeleton on every poll; this keeps it until data arrives.
 */
export function useLastError(
  query: Pick<UseQueryResult, 'data' | 'error' | 'errorUpdateCount'>,
): Error | null {
  const [lastError, setLastError] = useState<Error | null>(null);
  if (query.data !== undefined || query.errorUpdateCount === 0) return null;
  if (query.error && query.error !== lastError) setLastError(query.error);
  return query.error ?? lastError;
}
