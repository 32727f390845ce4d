export const creditMigration: string[] = [
  `create table credit_cache (
    key text primary key,
    value text not null
  ) strict`,
];
