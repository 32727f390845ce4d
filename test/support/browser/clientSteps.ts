import type { Country } from '../../../common/dialling';
import type { BrowserPhone } from './browserPhone';

// These steps call the client directly, for tests whose subject is another screen.

export function createAccount(phone: BrowserPhone): Promise<void> {
  return phone.evaluate(({ client }) => client.createAccount());
}

export async function createPersona(
  phone: BrowserPhone,
  name: string,
  colour = '#6338E8',
): Promise<{ id: string; name: string }> {
  const { id } = await phone.evaluate(
    ({ client }, input) => client.modules.personas.createPersona(input),
    { name, colour, note: '', expiresAt: null },
  );
  return { id, name };
}

export async function createPersonaWithNumber(
  phone: BrowserPhone,
  name: string,
  { country = 'US', colour }: { country?: Country; colour?: string } = {},
): Promise<{ id: string; name: string; e164: string }> {
  const persona = await createPersona(phone, name, colour);
  const e164 = await phone.evaluate(
    async ({ client }, input) => {
      const { numbers } = client.modules;
      const [offer] = await numbers.searchNumbers(input.country, '');
      await numbers.assignNumber(input.personaId, offer.e164);
      return offer.e164;
    },
    { country, personaId: persona.id },
  );
  return { ...persona, e164 };
}

/** Resolves with the address. Its local part is a suggested one by default. */
export function assignAddress(
  phone: BrowserPhone,
  personaId: string,
  options: { localPart?: string; expiresAt?: number | null } = {},
): Promise<string> {
  return phone.evaluate(
    async ({ client }, input) => {
      const { addresses, personas } = client.modules;
      await addresses.assignAddress(input.personaId, {
        localPart: input.localPart ?? addresses.suggestLocalPart(),
        expiresAt: input.expiresAt ?? null,
      });
      return (await personas.getPersona(input.personaId)).address!.address;
    },
    { personaId, ...options },
  );
}
