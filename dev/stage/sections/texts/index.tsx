import type { ReactElement } from 'react';

export function TextsSection(): ReactElement | null {
  return null;
}
