import { DatabaseSync } from 'node:sqlite';
import type { Connection } from '@/storage/user-database';

/** A user database over Node's SQLite, for tests and benchmarks. */
export function nodeConnection(file = ':memory:'): Connection & { database: DatabaseSync } {
  const database = new DatabaseSync(file);
  return {
    database,
    execAsync: async (sql) => database.exec(sql),
    getFirstAsync: async <T>(sql: string, ...parameters: string[]) =>
      (database.prepare(sql).get(...parameters) ?? null) as T | null,
  };
}
