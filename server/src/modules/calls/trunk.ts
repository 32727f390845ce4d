import { AppError } from '../../../../common/errors';
import { isOutsideCallingEnabled } from '../../config/calls';
import type { ServerContext } from '../../context';
import { createChildProcessEngine } from '../../services/media/childProcessEngine';
import { createRtpengine } from '../../services/media/rtpengine';
import type { MediaEngine } from '../../services/media/types';
import { startSipUserAgent } from '../../services/sip';
import type { IncomingSipCall, SipUserAgent } from '../../services/sip/types';
import type { Dispatch } from './liveCall';
import { createOutsideLeg } from './outsideLeg';
import type { OutsideLegOptions } from './outsideLeg';
import { getMediaNetwork, loadSipOptions } from './trunkSettings';
import type { OutsideLeg } from './types';

/** The SIP link and media engine of a `carrier` process. Elsewhere, both methods throw CALLING_NOT_CONFIGURED. */
export interface Trunk {
  requireUserAgent(): SipUserAgent;
  createLeg(options: OutsideLegOptions): OutsideLeg;
}

function requireStarted<Service>(service: Service | undefined): Service {
  if (!service) {
    throw new AppError('CALLING_NOT_CONFIGURED', 'SIP_TRUNK_HOST is not set');
  }
  return service;
}

export function createTrunk(
  { config, lifecycle, logger }: ServerContext,
  onIncomingCall: (call: IncomingSipCall) => Promise<void>,
): Trunk {
  const bridgedCalls = new Set<Dispatch>();
  let engine: MediaEngine | undefined;
  let userAgent: SipUserAgent | undefined;

  const onError = (error: unknown): void =>
    logger.warn({ err: error }, 'voice trunk error');

  function createEngine(): MediaEngine {
    const network = getMediaNetwork(config);
    if (config.RTPENGINE_HOST) {
      const control = {
        address: config.RTPENGINE_HOST,
        port: config.RTPENGINE_PORT,
      };
      return createRtpengine({ ...network, control, onError });
    }
    return createChildProcessEngine(network, error => {
      onError(error);
      bridgedCalls.forEach(dispatch =>
        dispatch({ type: 'failed', reason: 'serverFailure' }),
      );
    });
  }

  lifecycle.onStart(async () => {
    if (isOutsideCallingEnabled(config) && config.ROLES.includes('carrier')) {
      engine = createEngine();
      engine.warmUp?.();
      userAgent = await startSipUserAgent(
        { ...loadSipOptions(config), onError },
        onIncomingCall,
      );
    }
  });
  lifecycle.onStop(async () => {
    await Promise.all([userAgent?.close(), engine?.close()]);
  });

  return {
    requireUserAgent: () => requireStarted(userAgent),
    createLeg(options) {
      const leg = createOutsideLeg(requireStarted(engine), logger, options);
      engine?.warmUp?.();
      return {
        sendDigits: leg.sendDigits,
        answerOffer(offer) {
          bridgedCalls.add(options.dispatch);
          return leg.answerOffer(offer);
        },
        close() {
          bridgedCalls.delete(options.dispatch);
          return leg.close();
        },
      };
    },
  };
}
