import { z } from 'zod';

/** RFC 2142 role names, and those that certificate authorities accept as proof of domain control. */
const RESERVED_LOCAL_PARTS = new Set([
  'abuse',
  'admin',
  'administrator',
  'billing',
  'dmarc',
  'ftp',
  'help',
  'hostmaster',
  'info',
  'mailer-daemon',
  'marketing',
  'news',
  'no-reply',
  'noc',
  'noreply',
  'postmaster',
  'privacy',
  'root',
  'sales',
  'security',
  'selvary',
  'support',
  'usenet',
  'uucp',
  'webmaster',
  'www',
]);

export type LocalPartProblem = 'length' | 'characters' | 'dots' | 'reserved';

export function findLocalPartProblem(
  localPart: string,
): LocalPartProblem | null {
  if (!/^[a-z0-9.-]*$/.test(localPart)) {
    return 'characters';
  }
  if (localPart.length < 3 || localPart.length > 64) {
    return 'length';
  }
  // RFC 5321 dot-strings forbid these, so other servers could not deliver to them.
  if (/^\.|\.\.|\.$/.test(localPart)) {
    return 'dots';
  }
  return RESERVED_LOCAL_PARTS.has(localPart) ? 'reserved' : null;
}

/** Shared by the form and the server. An issue's message is a `LocalPartProblem`. */
export const localPartSchema = z
  .string()
  .trim()
  .toLowerCase()
  .superRefine((localPart, context) => {
    const problem = findLocalPartProblem(localPart);
    if (problem) {
      context.addIssue({ code: 'custom', message: problem });
    }
  });

/** `name+tag@domain` is the mailbox `name@domain` (RFC 5233). */
export const removeSubaddress = (address: string): string =>
  address.replace(/^([^+@]+)\+[^@]*@/, '$1@');
