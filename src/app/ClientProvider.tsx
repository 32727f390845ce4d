import { createContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { DeviceViews } from '../services/device/views';
import type { Client } from './client';

export const ClientInstanceContext = createContext<Client | null>(null);
export const DeviceViewsContext = createContext<DeviceViews | null>(null);

interface ClientProviderProps {
  client: Client;
  views: DeviceViews;
  children: ReactNode;
}

export function ClientProvider({
  client,
  views,
  children,
}: ClientProviderProps): ReactElement {
  return (
    <ClientInstanceContext value={client}>
      <DeviceViewsContext value={views}>{children}</DeviceViewsContext>
    </ClientInstanceContext>
  );
}
