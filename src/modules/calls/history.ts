import { listCallerParties } from '../../../common/screening';
import { callRecordSchema } from '../../../common/wire/calls';
import type { CallRecord } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import { defineSetting } from '../../services/database/settings';
import { toSqlBoolean } from '../../services/database/tables';
import {
  runAfterCommit,
  runTransaction,
} from '../../services/database/transaction';
import { createRetryingTask } from '../../services/events/retryingTask';
import type { Delivery } from '../../services/inbox/types';
import type { Dependencies } from './dependencies';
import { CALLS_TOPIC } from './types';
import type { CallHistory } from './types';
import { createVoicemails } from './voicemail';

/** Set by a trigger, also when a persona's deletion takes its calls. */
const hasDeletedCallsSetting = defineSetting('calls.hasDeletedCalls', false);

export function createCallHistory(
  context: ClientContext,
  dependencies: Dependencies,
): CallHistory {
  const { changes, database, inbox, socket } = context;
  const { contacts, notifications, personas } = dependencies;
  const { deleteServerCopy, fetchVoicemails } = createVoicemails(
    context,
    dependencies,
  );
  const startVoicemailFetch = createRetryingTask(context, fetchVoicemails);

  async function storeRecord(
    { transaction, line }: Delivery,
    record: CallRecord,
  ): Promise<void> {
    const { personaId } = line;
    const {
      recordId: id,
      direction,
      remote,
      state,
      endReason,
      voicemail,
    } = record;
    const isUnanswered = direction === 'in' && state === 'missed';
    const verdict = await contacts.screenParties(
      transaction,
      personaId,
      listCallerParties(remote),
    );
    if (isUnanswered && verdict === 'blocked') {
      if (voicemail) {
        await deleteServerCopy(transaction, personaId, voicemail.id);
      }
      return;
    }
    const needsAttention =
      verdict !== 'held' &&
      (voicemail !== null || (isUnanswered && endReason !== 'declined'));
    const voicemailColumns = {
      isSeen: toSqlBoolean(!needsAttention),
      serverVoicemailId: voicemail?.id ?? null,
      voicemailSeconds: voicemail?.seconds ?? null,
    };
    await transaction
      .insertInto('calls')
      .values({
        id,
        personaId,
        lineId: line.id,
        direction,
        type: record.callType,
        remoteE164: remote.e164,
        remoteLineId: remote.lineId,
        state,
        endReason,
        startedAt: record.startedAt,
        seconds: record.seconds,
        costCents: record.costCents,
        ...voicemailColumns,
      })
      .onConflict(conflict =>
        voicemail
          ? conflict.column('id').doUpdateSet(voicemailColumns)
          : conflict.doNothing(),
      )
      .execute();
    changes.publish(CALLS_TOPIC, transaction);
    if (direction === 'in' && record.callType === 'app' && remote.e164) {
      await contacts.recordAppUserStatus(transaction, {
        personaId,
        e164: remote.e164,
        isAppUser: true,
      });
    }
    if (needsAttention && record.verdict === 'allow') {
      notifications.showNotification(
        {
          id,
          target: { kind: 'call', personaId },
          sender: remote.e164 ?? '',
        },
        transaction,
      );
    }
    if (voicemail) {
      runAfterCommit(transaction, startVoicemailFetch);
    }
  }

  inbox.onSealedItem('call', callRecordSchema, storeRecord);
  socket.onConnected(fetchVoicemails);

  return {
    listCalls(personaId, page) {
      let query = database
        .selectFrom('calls')
        .selectAll()
        .where('personaId', '=', personaId)
        .orderBy('startedAt', 'desc')
        .orderBy('id', 'desc');
      if (page?.cursor) {
        const { startedAt, id } = page.cursor;
        query = query.where(({ eb, refTuple, tuple }) =>
          eb(refTuple('startedAt', 'id'), '<', tuple(startedAt, id)),
        );
      }
      return (page ? query.limit(page.size) : query).execute();
    },
    async countUnseenCalls() {
      const rows = await database
        .selectFrom('calls')
        .select(({ fn }) => ['personaId', fn.countAll<number>().as('count')])
        .where('isSeen', '=', 0)
        .groupBy('personaId')
        .execute();
      return Object.fromEntries(rows.map(row => [row.personaId, row.count]));
    },
    async markCallsSeen(personaId) {
      await database
        .updateTable('calls')
        .set({ isSeen: 1 })
        .where('isSeen', '=', 0)
        .where('personaId', '=', personaId)
        .execute();
      notifications.withdrawTarget({ kind: 'call', personaId });
      changes.publish(CALLS_TOPIC);
    },
    deleteCall: id =>
      runTransaction(database, async transaction => {
        const call = await transaction
          .deleteFrom('calls')
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
        if (call?.serverVoicemailId) {
          await deleteServerCopy(
            transaction,
            call.personaId,
            call.serverVoicemailId,
          );
        }
        notifications.withdrawNotifications([id], transaction);
        changes.publish(CALLS_TOPIC, transaction);
      }),
    async getRedialOptions(number) {
      const rows = await database
        .selectFrom('calls')
        .select('lineId')
        .distinct()
        .where('remoteE164', '=', number.replace(/[^+\d]/g, ''))
        .execute();
      const personaIds = (await personas.listPersonas())
        .filter(persona =>
          rows.some(row => row.lineId === persona.number?.lineId),
        )
        .map(({ id }) => id);
      // Recents outlives local history, so the tapped call may be a deleted persona's.
      const isCertain =
        rows.length === 1 &&
        personaIds.length === 1 &&
        !(await hasDeletedCallsSetting.read(database));
      return { personaIds, isCertain };
    },
  };
}
