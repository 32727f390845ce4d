/** The part of the untyped `smpp` package that this project uses. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server as NetServer } from 'node:net';

  /** A truncated PDU lacks its later fields. */
  export interface PduFields {
    command_status?: number;
    system_id?: string;
    password?: string;
    system_type?: string;
    interface_version?: number;
    source_addr_ton?: number;
    source_addr_npi?: number;
    source_addr?: string;
    dest_addr_ton?: number;
    dest_addr_npi?: number;
    destination_addr?: string;
    esm_class?: number;
    protocol_id?: number;
    registered_delivery?: number;
    data_coding?: number;
    short_message?: Buffer;
    message_payload?: Buffer;
    message_id?: string;
    receipted_message_id?: string;
    message_state?: number;
    sar_msg_ref_num?: number;
    sar_total_segments?: number;
    sar_segment_seqnum?: number;
  }

  export interface Pdu extends PduFields {
    command: string;
    command_status: number;
    isResponse(): boolean;
    response(fields?: PduFields): Pdu;
  }

  export interface Session extends EventEmitter {
    /** False if the socket is not writable. */
    send(pdu: Pdu, onResponse?: (response: Pdu) => void): boolean;
    pause(): void;
    resume(): void;
    close(): void;
    destroy(): void;
  }

  interface Definition {
    id: number;
    type?: unknown;
    params?: Record<string, { type: unknown }>;
  }

  const smpp: {
    PDU: new (command: string, fields?: PduFields) => Pdu;
    connect(options: {
      host: string;
      port?: number;
      tls: boolean;
      servername?: string;
    }): Session;
    createServer(
      onSession: (session: Session) => void,
    ): NetServer & { sessions: Session[] };
    addCommand(name: string, definition: Definition): void;
    addTLV(name: string, definition: Definition): void;
    commands: Record<string, Definition>;
    tlvs: Record<string, Definition>;
    types: { buffer: unknown };
    errors: Record<`ESME_${string}`, number>;
  };
  export default smpp;
}
