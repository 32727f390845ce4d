import type { CreditModule } from '../credit';
import type { LinesModule } from '../lines';
import type { MediaModule } from '../media';
import type { RelayModule } from '../relay';
import type { ScreeningModule } from '../screening';

export interface TextsDependencies {
  credit: CreditModule;
  lines: LinesModule;
  media: MediaModule;
  relay: RelayModule;
  screening: ScreeningModule;
}
