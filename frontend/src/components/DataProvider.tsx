import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { queryClient } from '../api/queryClient';
import { startDataLayer } from '../connection/lifecycle';
import { HubsProvider } from '../hooks/useHubs';

/** Renders `children` once the phone's stored data is read. It waits for no request. */
export function DataProvider({ children }: { children: ReactNode }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const startup = startDataLayer();
    void startup.then(() => setIsRestored(true));
    return () => void startup.then((stop) => stop());
  }, []);

  if (!isRestored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <HubsProvider>{children}</HubsProvider>
    </QueryClientProvider>
  );
}
