declare module 'rtpengine-client' {
  import type { EventEmitter } from 'node:events';

  export interface Reply {
    result: string;
    sdp?: string;
    'error-reason'?: string;
  }

  type Command = (
    port: number,
    host: string,
    options: object,
  ) => Promise<Reply>;

  export class Client extends EventEmitter {
    constructor(options: { localAddress: string; timeout: number });
    offer: Command;
    answer: Command;
    delete: Command;
    playDTMF: Command;
    close(): void;
  }
}
