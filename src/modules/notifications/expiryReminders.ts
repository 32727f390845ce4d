import { EXPIRY_WARNING_MS } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import type { Persona } from '../personas/types';
import { buildExpiryContent } from './content';
import type { NotificationSettings } from './types';

interface Expiry {
  /** Includes `expiresAt`, so a new end date gets a new reminder. */
  id: string;
  subject: 'persona' | 'address';
  persona: Persona;
  expiresAt: number;
}

function listExpiries(persona: Persona): Expiry[] {
  const endDates = [
    ['persona', persona.expiresAt],
    ['address', persona.address?.expiresAt],
  ] as const;
  return endDates.flatMap(([subject, expiresAt]) =>
    expiresAt
      ? {
          id: `${subject}:${persona.id}:${expiresAt}`,
          subject,
          persona,
          expiresAt,
        }
      : [],
  );
}

/** Idempotent. The system delivers the reminders, so they come while the app is closed too. */
export async function scheduleExpiryReminders(
  { clock, device }: ClientContext,
  personas: Persona[],
  settings: NotificationSettings,
): Promise<void> {
  const { notifier, permissions } = device;
  const expiries = personas.flatMap(listExpiries);
  // A reminder that is already due stays scheduled, because Android may deliver it late.
  const obsoleteIds = (await notifier.listScheduledIds()).filter(
    scheduledId => !expiries.some(({ id }) => id === scheduledId),
  );
  if (obsoleteIds.length > 0) {
    await notifier.cancel(obsoleteIds);
  }
  for (const { id, subject, persona, expiresAt } of expiries) {
    const isPermitted =
      (await permissions.check('notifications')) === 'granted';
    const delayMs = expiresAt - EXPIRY_WARNING_MS - clock.now();
    if (isPermitted && delayMs > 0) {
      await notifier.schedule(
        {
          id,
          itemId: id,
          target: { kind: 'expiry', personaId: persona.id },
          ...buildExpiryContent(subject, persona.name, settings),
        },
        device.clock.now() + delayMs,
      );
    }
  }
}
