import type { ReactElement } from 'react';

export function MailSection(): ReactElement | null {
  return null;
}
