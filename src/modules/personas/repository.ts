import type { Database } from '../../services/database/transaction';
import { getExpiryStatus } from './expiry';
import type { AddressesTable, NumbersTable } from './tables';
import type { Persona, PersonaAddress, PersonaNumber } from './types';

function toNumber({
  lineId,
  e164,
  country,
  capabilities,
}: NumbersTable): PersonaNumber {
  return { lineId, e164, country, capabilities: JSON.parse(capabilities) };
}

function toAddress(
  { lineId, address, status, expiresAt }: AddressesTable,
  now: number,
): PersonaAddress {
  return {
    lineId,
    address,
    expiresAt,
    status: status === 'active' ? getExpiryStatus(expiresAt, now) : status,
  };
}

/** Oldest first, without personas whose end date is at or before `now`. */
export async function selectPersonas(
  database: Database,
  now: number,
): Promise<Persona[]> {
  const personaRows = await database
    .selectFrom('personas')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  const numberRows = await database.selectFrom('numbers').selectAll().execute();
  const addressRows = await database
    .selectFrom('addresses')
    .selectAll()
    .orderBy('position')
    .execute();

  return personaRows.flatMap(persona => {
    const status = getExpiryStatus(persona.expiresAt, now);
    if (status === 'deleted') {
      return [];
    }
    const numberRow = numberRows.find(row => row.personaId === persona.id);
    const addresses = addressRows
      .filter(row => row.personaId === persona.id)
      .map(row => toAddress(row, now));
    return {
      ...persona,
      status,
      number: numberRow ? toNumber(numberRow) : null,
      address: addresses.find(address => address.status !== 'deleted') ?? null,
      formerAddresses: addresses.filter(
        address => address.status === 'deleted',
      ),
    };
  });
}
