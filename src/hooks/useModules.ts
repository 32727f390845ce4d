import type { Client } from '../app/client';
import { useClient } from './useClient';

/** Throws unless the account status is `ready`. */
export function useModules(): Client['modules'] {
  return useClient().modules;
}
