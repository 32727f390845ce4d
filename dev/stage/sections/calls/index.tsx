import type { ReactElement } from 'react';

export function CallsSection(): ReactElement | null {
  return null;
}
