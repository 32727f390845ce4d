import type { PersonaRecord } from '../../../common/wire/personas';
import type { ClientContext } from '../../app/clientContext';
import type { Transaction } from '../../services/database/transaction';
import type { LinesModule } from '../lines/types';
import { decryptDetails } from './encryptedDetails';

async function storeNumber(
  transaction: Transaction,
  lines: LinesModule,
  { id: personaId, number }: PersonaRecord,
): Promise<void> {
  const storedNumber = await transaction
    .selectFrom('numbers')
    .select('lineId')
    .where('personaId', '=', personaId)
    .executeTakeFirst();
  if (storedNumber && storedNumber.lineId !== number?.line.id) {
    await transaction
      .deleteFrom('lines')
      .where('id', '=', storedNumber.lineId)
      .execute();
  }
  if (number) {
    const capabilities = JSON.stringify(number.capabilities);
    await lines.storeLine(transaction, personaId, number.line);
    await transaction
      .insertInto('numbers')
      .values({
        lineId: number.line.id,
        personaId,
        e164: number.e164,
        country: number.country,
        capabilities,
      })
      .onConflict(conflict =>
        conflict.column('lineId').doUpdateSet({ capabilities }),
      )
      .execute();
  }
}

async function storeAddresses(
  transaction: Transaction,
  lines: LinesModule,
  { id: personaId, addresses }: PersonaRecord,
): Promise<void> {
  for (const [
    position,
    { line, address, status, expiresAt },
  ] of addresses.entries()) {
    await lines.storeLine(transaction, personaId, line);
    await transaction
      .insertInto('addresses')
      .values({
        lineId: line.id,
        personaId,
        position,
        address,
        status,
        expiresAt,
      })
      .onConflict(conflict =>
        conflict.column('lineId').doUpdateSet({ position, status, expiresAt }),
      )
      .execute();
  }
}

/** Makes the local personas match the server's `records`. */
export async function storeRecords(
  context: ClientContext,
  transaction: Transaction,
  lines: LinesModule,
  records: PersonaRecord[],
): Promise<void> {
  for (const record of records) {
    const fields = {
      ...decryptDetails(context, record.id, record.encryptedDetails),
      expiresAt: record.expiresAt,
    };
    await transaction
      .insertInto('personas')
      .values({ ...fields, id: record.id, createdAt: record.createdAt })
      .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
      .execute();
    await storeNumber(transaction, lines, record);
    await storeAddresses(transaction, lines, record);
  }
  // Both conditions are needed: neither a wrong clock nor a server that lost data may wipe history.
  await transaction
    .deleteFrom('personas')
    .where(
      'id',
      'not in',
      records.map(record => record.id),
    )
    .where('expiresAt', '<=', context.clock.now())
    .execute();
}
