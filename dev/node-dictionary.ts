import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Sql } from '@/dictionary/bundle';
import { openDictionary, type Dictionary } from '@/dictionary/dictionary';
import { READ_ONLY_PRAGMAS } from '@/dictionary/schema';
import { BUNDLE } from './settings';

export function nodeSql(file = BUNDLE): Sql {
  const database = new DatabaseSync(file, { readOnly: true });
  database.exec(READ_ONLY_PRAGMAS);
  const statements = new Map<string, StatementSync>();
  return async (query, ...parameters) => {
    const statement = statements.get(query) ?? database.prepare(query);
    statements.set(query, statement);
    return String(Object.values(statement.get(...parameters) ?? {})[0]);
  };
}

/** The app's own dictionary code, over Node's SQLite. */
export const openInNode = (file?: string): Promise<Dictionary> => openDictionary(nodeSql(file));
