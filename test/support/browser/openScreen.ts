import type { StagePhone } from '../../../dev/stage/types';
import type { BrowserPhone } from './browserPhone';

export function openScreen(
  phone: BrowserPhone,
  ...target: Parameters<StagePhone['openPersonaScreen']>
): Promise<void> {
  return phone.evaluate(
    ({ openPersonaScreen }, input) => openPersonaScreen(...input),
    target,
  );
}
