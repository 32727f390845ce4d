import { readFileSync } from 'node:fs';
import type { Config } from '../../config';
import type { MediaNetwork } from '../../services/media/types';
import type { SipOptions } from '../../services/sip/types';

const DEFAULT_PORTS = { udp: 5060, tcp: 5060, tls: 5061 };

const readOptionalFile = (path?: string): Buffer | undefined =>
  path ? readFileSync(path) : undefined;

export function getMediaNetwork(config: Config): MediaNetwork {
  const publicAddress = String(config.VOICE_PUBLIC_ADDRESS);
  return {
    publicAddress,
    bindAddress: config.VOICE_BIND_ADDRESS ?? publicAddress,
    portRange: config.RTP_PORT_RANGE,
  };
}

export function loadSipOptions(config: Config): Omit<SipOptions, 'onError'> {
  const { SIP_USERNAME: user, SIP_PASSWORD: password } = config;
  const defaultPort = DEFAULT_PORTS[config.SIP_TRANSPORT];
  return {
    ...getMediaNetwork(config),
    protocol: config.SIP_TRANSPORT,
    port: config.SIP_PORT ?? defaultPort,
    peer: {
      address: String(config.SIP_TRUNK_HOST),
      port: config.SIP_TRUNK_PORT ?? defaultPort,
    },
    trustedAddresses: config.SIP_TRUNK_ADDRESSES,
    credentials: user && password ? { user, password } : undefined,
    shouldRegister: config.SIP_REGISTER,
    tls: {
      ca: readOptionalFile(config.SIP_TLS_CA_FILE),
      cert: readOptionalFile(config.SIP_TLS_CERT_FILE),
      key: readOptionalFile(config.SIP_TLS_KEY_FILE),
    },
  };
}
