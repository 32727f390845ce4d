import { Mutex } from 'async-mutex';
import { AppError, getErrorCode } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import { personaEndpoints } from '../../../common/wire/personas';
import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import { createRetryingTask } from '../../services/events/retryingTask';
import { generateId } from '../../services/keys/generateId';
import type { LinesModule } from '../lines/types';
import { encryptDetails } from './encryptedDetails';
import { findNextStatusChange } from './expiry';
import { selectPersonas } from './repository';
import { storeRecords } from './storeRecords';
import { PERSONAS_TOPIC } from './types';
import type { Persona, PersonasModule } from './types';

export function createPersonasModule(
  context: ClientContext,
  { lines }: { lines: LinesModule },
): PersonasModule {
  const { api, changes, clock, database, device, socket, tasks } = context;
  // One sync at a time, so that an older response never overwrites a newer one.
  const syncMutex = new Mutex();
  let cancelStatusTimer: Unsubscribe | undefined;

  const createPersonaId = (): string => generateId(device.sodium);

  const listPersonas = (): Promise<Persona[]> =>
    selectPersonas(database, clock.now());

  async function getPersona(personaId: string): Promise<Persona> {
    const persona = (await listPersonas()).find(({ id }) => id === personaId);
    if (!persona) {
      throw new AppError(
        'NOT_FOUND',
        'personaId is not a persona of this account',
      );
    }
    return persona;
  }

  async function sendPendingDeletions(): Promise<void> {
    for (const params of await database
      .selectFrom('personaDeletions')
      .selectAll()
      .execute()) {
      await api
        .request(personaEndpoints.delete, { params })
        .catch((error: unknown) => {
          if (getErrorCode(error) !== 'NOT_FOUND') {
            throw error;
          }
        });
      await database
        .deleteFrom('personaDeletions')
        .where('personaId', '=', params.personaId)
        .execute();
    }
  }

  async function scheduleStatusRefresh(): Promise<void> {
    const changeTime = findNextStatusChange(await listPersonas(), clock.now());
    cancelStatusTimer?.();
    if (Number.isFinite(changeTime)) {
      cancelStatusTimer = tasks.runAfter(
        changeTime - clock.now(),
        refreshStatuses,
      );
    }
  }

  async function refreshStatuses(): Promise<void> {
    changes.publish(PERSONAS_TOPIC);
    await scheduleStatusRefresh();
    startSync();
  }

  function syncPersonas(): Promise<void> {
    return syncMutex.runExclusive(async () => {
      await sendPendingDeletions();
      const records = await api.request(personaEndpoints.list, {});
      await runTransaction(database, async transaction => {
        const deletions = await transaction
          .selectFrom('personaDeletions')
          .selectAll()
          .execute();
        const keptRecords = records.filter(
          record => !deletions.some(({ personaId }) => personaId === record.id),
        );
        await storeRecords(context, transaction, lines, keptRecords);
        changes.publish(PERSONAS_TOPIC, transaction);
      });
      await scheduleStatusRefresh();
    });
  }

  const startSync = createRetryingTask(context, syncPersonas);

  socket.onConnected(syncPersonas);
  tasks.run(scheduleStatusRefresh);
  tasks.onStop(
    device.appState.onChange(
      isForeground => isForeground && tasks.run(refreshStatuses),
    ),
  );

  return {
    listPersonas,
    getPersona,
    syncPersonas,
    createPersonaId,
    async createPersona({ expiresAt, ...details }, id = createPersonaId()) {
      const encryptedDetails = encryptDetails(context, id, details);
      // The server counts a persona toward the limit until it hears of its deletion.
      await syncMutex.runExclusive(sendPendingDeletions);
      await api.request(personaEndpoints.create, {
        body: { id, encryptedDetails, expiresAt },
      });
      await syncPersonas();
      return getPersona(id);
    },
    async updatePersona(personaId, { expiresAt, ...details }) {
      const encryptedDetails = encryptDetails(context, personaId, details);
      await api.request(personaEndpoints.update, {
        params: { personaId },
        body: { encryptedDetails, expiresAt },
      });
      await syncPersonas();
    },
    async deletePersona(personaId) {
      await getPersona(personaId);
      await runTransaction(database, async transaction => {
        await transaction
          .insertInto('personaDeletions')
          .values({ personaId })
          .onConflict(conflict => conflict.doNothing())
          .execute();
        await transaction
          .deleteFrom('personas')
          .where('id', '=', personaId)
          .execute();
        changes.publish(PERSONAS_TOPIC, transaction);
      });
      startSync();
    },
  };
}
