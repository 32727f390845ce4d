import type { ComponentType } from 'react';
import { InfoSection } from './InfoSection';
import { TextsSection } from './texts';
import { CallsSection } from './calls';
import { MailSection } from './mail';

export interface OutsideSection {
  title: string;
  Content: ComponentType;
}

/** The sections of the Outside world panel, in order. */
export const OUTSIDE_SECTIONS: OutsideSection[] = [
  { title: 'Texts', Content: TextsSection },
  { title: 'Calls', Content: CallsSection },
  { title: 'Mail', Content: MailSection },
  { title: 'Server', Content: InfoSection },
];
