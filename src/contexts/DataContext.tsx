import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import { createDataLayer, type DataLayer } from '@/services/sync/dataLayer';
import { createQueryClient, getStartupQuery } from '@/services/sync/queries';
import { startSyncTriggers } from '@/services/sync/syncTriggers';

import { useServices } from './ServicesContext';

const DataContext = createContext<DataLayer | null>(null);

export function DataProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStore } = useServices();
  const [dataLayer] = useState(() =>
    createDataLayer({ apiUrl, tokenStore, fetch, clock: Date, storage: AsyncStorage }),
  );
  const [queryClient] = useState(() => createQueryClient(dataLayer));

  useEffect(() => startSyncTriggers(dataLayer), [dataLayer]);

  useEffect(() => {
    void queryClient.prefetchQuery(getStartupQuery(dataLayer));
  }, [dataLayer, queryClient]);

  return (
    <DataContext value={dataLayer}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DataContext>
  );
}

export function useDataLayer(): DataLayer {
  const dataLayer = useContext(DataContext);
  if (!dataLayer) {
    throw new Error('useDataLayer requires a DataProvider');
  }
  return dataLayer;
}
