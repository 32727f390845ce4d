export const cardsMigration: string[] = [
  `create table linked_cards (
    id text primary key,
    persona_id text not null unique references personas on delete cascade,
    label text not null,
    last4 text not null,
    token_ref text not null
  )`,
];
