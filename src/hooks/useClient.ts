import { useContext } from 'react';
import type { Client } from '../app/client';
import { ClientInstanceContext } from '../app/ClientProvider';

export function useClient(): Client {
  const client = useContext(ClientInstanceContext);
  if (!client) {
    throw new Error('useClient requires a ClientProvider ancestor');
  }
  return client;
}
