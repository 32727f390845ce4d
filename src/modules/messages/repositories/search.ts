import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import { getPersonaToken } from '../../../services/database/migrations/005-messages';
import type { Database } from '../../../services/database/transaction';
import type { MessagesTable } from '../tables';
import type { Message } from '../types';
import { toMessage } from './messages';

const MAX_SEARCH_RESULTS = 100;
const MAX_SEARCH_TERMS = 12;

/** An FTS5 string, in which no character is an operator. */
const quoteTerm = (term: string): string => `"${term.replaceAll('"', '""')}"`;

/** The tokenizer does not fold the ligature, which French keyboards substitute for `oe`. */
function buildPrefixQuery(term: string): string {
  const spellings = new Set([
    term.replace(/œ/gi, 'oe'),
    term.replace(/oe/gi, 'œ'),
  ]);
  const prefixes = [...spellings].map(spelling => `${quoteTerm(spelling)}*`);
  return `(${prefixes.join(' OR ')})`;
}

export async function searchMessages(
  database: Database,
  personaId: string,
  query: string,
): Promise<Message[]> {
  const terms = query
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)
    ?.slice(0, MAX_SEARCH_TERMS);
  if (!terms) {
    return [];
  }
  const expression = [
    quoteTerm(getPersonaToken(personaId)),
    ...terms.map(buildPrefixQuery),
  ].join(' AND ');
  // A cross join makes SQLite read the index first.
  const { rows } = await sql<Selectable<MessagesTable>>`
    select messages.* from message_search(${expression})
    cross join messages on messages.position = message_search.rowid
    where messages.persona_id = ${personaId}
    order by message_search.rowid desc limit ${MAX_SEARCH_RESULTS}
  `.execute(database);
  return rows.map(toMessage);
}
