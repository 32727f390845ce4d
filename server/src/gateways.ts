import type { DestinationStream } from 'pino';
import type { Clock } from '../../common/clock';

/** What an entry point hands in. A feature adds its own by module augmentation. */
export interface Gateways {
  clock: Clock;
  logDestination: DestinationStream;
}
