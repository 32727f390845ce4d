import type { WakeUp } from '../../../../common/wire/push';

/** The operator's link to a push network. */
export interface PushSender {
  /** Resolve to `invalidToken` to have the token forgotten. A rejection is logged and not retried. */
  sendWakeUp(token: string, wakeUp: WakeUp): Promise<'sent' | 'invalidToken'>;
}

declare module '../../gateways' {
  interface Gateways {
    /** Without one, phones receive only while their socket is open. */
    pushSender?: PushSender;
  }
}
