import { Mutex } from 'async-mutex';
import {
  creditChangedEvent,
  creditEndpoints,
} from '../../../common/wire/credit';
import type { ClientContext } from '../../app/clientContext';
import { readCache, writeCache } from './cache';
import { applyAllowanceReset, computeQuote } from './quote';
import { UNAVAILABLE_TOP_UPS, createTopUps } from './topUps';
import { CREDIT_TOPIC } from './types';
import type {
  ChargeKind,
  CreditModule,
  Quote,
  NamedRate,
  Usage,
} from './types';

export function createCreditModule(context: ClientContext): CreditModule {
  const { api, changes, clock, database, device, socket, tasks } = context;
  // Fetches run in order, so that an older response never replaces a newer one.
  const usageMutex = new Mutex();
  let isUsageFetchQueued = false;

  function fetchUsage(): Promise<Usage> {
    isUsageFetchQueued = true;
    return usageMutex.runExclusive(async () => {
      isUsageFetchQueued = false;
      const usage = await api.request(creditEndpoints.getUsage, {});
      await writeCache(database, 'usage', usage);
      changes.publish(CREDIT_TOPIC);
      return usage;
    });
  }

  async function fetchRates(): Promise<NamedRate[]> {
    const rates = await api.request(creditEndpoints.listRates, {});
    await writeCache(database, 'rates', rates);
    changes.publish(CREDIT_TOPIC);
    return rates;
  }

  async function readCachedUsage(): Promise<Usage | null> {
    const usage = await readCache(database, 'usage');
    return usage && applyAllowanceReset(usage, clock.now());
  }

  async function getQuote(
    kind: ChargeKind,
    e164: string,
  ): Promise<Quote | null> {
    const usage = await readCachedUsage();
    const rates = await readCache(database, 'rates');
    return usage && rates && computeQuote(kind, e164, usage, rates);
  }

  socket.onConnected(fetchUsage);
  socket.onConnected(fetchRates);
  socket.subscribe(creditChangedEvent, () => {
    if (!isUsageFetchQueued) {
      tasks.run(fetchUsage);
    }
  });

  return {
    ...(device.billing
      ? createTopUps(context, device.billing)
      : UNAVAILABLE_TOP_UPS),
    getUsage: async () => (await readCachedUsage()) ?? fetchUsage(),
    fetchUsage,
    listRates: async () => (await readCache(database, 'rates')) ?? fetchRates(),
    getQuote,
    fetchHistory: () => api.request(creditEndpoints.listHistory, {}),
  };
}
