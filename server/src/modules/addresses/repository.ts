import { AppError } from '../../../../common/errors';
import type { Database } from '../../services/database';
import type { IssuedAddressesTable } from './tables';

type AddressHash = IssuedAddressesTable['addressHash'];

export async function isAddressIssued(
  database: Database,
  addressHash: AddressHash,
): Promise<boolean> {
  const rows = await database
    .selectFrom('issuedAddresses')
    .selectAll()
    .where('addressHash', '=', addressHash)
    .execute();
  return rows.length > 0;
}

export async function reserveAddress(
  database: Database,
  addressHash: AddressHash,
): Promise<void> {
  await database
    .insertInto('issuedAddresses')
    .values({ addressHash })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new AppError('ADDRESS_TAKEN'));
}

export async function stopAddressLine(
  database: Database,
  personaId: string,
): Promise<void> {
  await database
    .updateTable('lines')
    .set({ isStopped: true })
    .where('personaId', '=', personaId)
    .where('address', 'is not', null)
    .where('isStopped', '=', false)
    .execute();
}

export async function updateLineExpiry(
  database: Database,
  lineId: string,
  expiresAt: Date | null,
): Promise<void> {
  await database
    .updateTable('lines')
    .set({ expiresAt })
    .where('id', '=', lineId)
    .execute();
}
