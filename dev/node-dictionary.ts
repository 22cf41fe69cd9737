import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { openDictionary, type Dictionary } from '@/dictionary/dictionary';
import { BUNDLE } from './settings';

/** The app's own dictionary code, over Node's SQLite. */
export function openInNode(file = BUNDLE): Promise<Dictionary> {
  const database = new DatabaseSync(file, { readOnly: true });
  const statements = new Map<string, StatementSync>();
  return openDictionary(async (query, ...parameters) => {
    const statement = statements.get(query) ?? database.prepare(query);
    statements.set(query, statement);
    return String(Object.values(statement.get(...parameters) ?? {})[0]);
  });
}
