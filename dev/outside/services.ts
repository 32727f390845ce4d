import { startDemoService } from '../demo/service';
import { startNumberSupplier } from './numberSupplier';
import type { StartOutsideService } from './types';
import { startPushNetwork } from './push';
import { startBillingStore } from './billing';
import { startTextCarrier } from './texts';
import { startMailNetwork } from './mail';
import { startVoiceCarrier } from './calls';

/** Started in this order. Tests reach each running service as `backend.outside.<name>`. */
export const OUTSIDE_SERVICES = {
  numbers: startNumberSupplier,
  push: startPushNetwork,
  billing: startBillingStore,
  texts: startTextCarrier,
  mail: startMailNetwork,
  calls: startVoiceCarrier,
  demo: startDemoService,
} satisfies Record<string, StartOutsideService>;

export type OutsideServiceName = keyof typeof OUTSIDE_SERVICES;

export type OutsideWorld = {
  [Name in OutsideServiceName]: Awaited<
    ReturnType<(typeof OUTSIDE_SERVICES)[Name]>
  >;
};
