import type { ComponentType } from 'react';
import { InfoSection } from './InfoSection';

export interface OutsideSection {
  title: string;
  Content: ComponentType;
}

/** The sections of the Outside world panel, in order. */
export const OUTSIDE_SECTIONS: OutsideSection[] = [
  { title: 'Server', Content: InfoSection },
];
