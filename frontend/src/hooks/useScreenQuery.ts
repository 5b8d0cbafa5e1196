import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

/** `useQuery` that neither fetches nor renders while its screen is hidden. */
export function useScreenQuery<
  FetchedData,
  Data = FetchedData,
  Key extends QueryKey = QueryKey,
>(options: UseQueryOptions<FetchedData, Error, Data, Key>) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
