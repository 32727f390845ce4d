import { startNumberSupplier } from './numberSupplier';
import type { StartOutsideService } from './types';

/** Started in this order. Tests reach each running service as `backend.outside.<name>`. */
export const OUTSIDE_SERVICES = {
  numbers: startNumberSupplier,
} satisfies Record<string, StartOutsideService>;

export type OutsideServiceName = keyof typeof OUTSIDE_SERVICES;

export type OutsideWorld = {
  [Name in OutsideServiceName]: Awaited<
    ReturnType<(typeof OUTSIDE_SERVICES)[Name]>
  >;
};
