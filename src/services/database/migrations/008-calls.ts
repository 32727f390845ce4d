import { createFileOwnerTriggers } from './004-media';

export const callsMigration: string[] = [
  `create table calls (
    id text primary key,
    persona_id text not null references personas on delete cascade,
    line_id text not null,
    direction text not null,
    type text not null,
    remote_e164 text,
    remote_line_id text,
    state text not null,
    end_reason text not null,
    started_at integer not null,
    seconds integer not null,
    cost_cents integer not null,
    is_seen integer not null,
    server_voicemail_id text,
    voicemail_seconds integer,
    voicemail_file_id text
  )`,
  'create index calls_by_persona on calls (persona_id, started_at, id)',
  'create index calls_by_remote_number on calls (remote_e164)',
  'create index unseen_calls on calls (is_seen, persona_id)',
  'create index pending_voicemails on calls (server_voicemail_id) where server_voicemail_id is not null',
  ...createFileOwnerTriggers('calls', 'voicemail_file_id'),
  `create trigger record_call_deletion after delete on calls begin
    insert into settings (key, value) select 'calls.hasDeletedCalls', 'true'
      where not exists (select 1 from settings where key = 'calls.hasDeletedCalls');
  end`,
  `create table call_settings (
    persona_id text primary key references personas on delete cascade,
    shows_in_recents integer not null
  )`,
];
