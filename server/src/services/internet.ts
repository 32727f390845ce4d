import { Resolver } from 'node:dns/promises';
import { connect, isIP } from 'node:net';
import type { Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import type { DNSResolver } from 'mailauth';
import { LruMap } from 'toad-cache';
import { MINUTE_MS, SECOND_MS } from '../../../common/clock';

export interface ConnectionTarget {
  /** The IP address that `hostname` resolved to. */
  address: string;
  hostname: string;
  port: number;
  isSecure: boolean;
}

/** How the server reaches hosts that mail names, as opposed to those in its settings. */
export interface Internet {
  /** Like `dns.promises.resolve`. */
  resolveDns: DNSResolver;
  openConnection(target: ConnectionTarget): Socket;
}

declare module '../gateways' {
  interface Gateways {
    /** The system's resolver and network by default. */
    internet?: Internet;
  }
}

const MAX_CACHED_ANSWERS = 5000;
const NEGATIVE_ANSWER_CODES = ['ENOTFOUND', 'ENODATA'];

export function createSystemInternet(): Internet {
  const resolver = new Resolver({ timeout: 2 * SECOND_MS, tries: 2 });
  const answers = new LruMap<ReturnType<DNSResolver>>(
    MAX_CACHED_ANSWERS,
    MINUTE_MS,
  );

  function resolveDns(name: string, type: string): ReturnType<DNSResolver> {
    const key = `${type} ${name}`;
    let answer = answers.get(key);
    if (!answer) {
      answer = resolver.resolve(name, type) as ReturnType<DNSResolver>;
      answers.set(key, answer);
      answer.catch(error => {
        if (!NEGATIVE_ANSWER_CODES.includes(error.code)) {
          answers.delete(key);
        }
      });
    }
    return answer;
  }

  return {
    resolveDns,
    openConnection: ({ address, hostname, port, isSecure }) =>
      isSecure
        ? connectTls({
            host: address,
            port,
            servername: isIP(hostname) ? undefined : hostname,
          })
        : connect({ host: address, port }),
  };
}
