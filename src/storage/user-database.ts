import * as v from 'valibot';
import { FORMAT, MIGRATIONS } from './migrations';
import { TABLES, type Change, type Row, type TableName } from './records';
import { StartError } from './start-error';

/** The part of a SQLite connection that user records need. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  getFirstAsync<T>(sql: string, ...parameters: string[]): Promise<T | null>;
}

const ROWS_PER_STATEMENT = 5000;

/** Rows travel as one JSON parameter, which spares a trip to SQLite for each. */
const fromJson = (columns: string[]) =>
  `SELECT ${columns.map((column) => `each.value ->> '${column}'`).join()} FROM json_each(?) each`;

const toJson = (name: TableName) =>
  `json_object(${TABLES[name].columns.map((column) => `'${column}', iif(typeof(${column}) = 'blob', quote(${column}), ${column})`).join()})`;

async function inTransaction(connection: Connection, work: () => Promise<unknown>): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After some errors SQLite has rolled back by itself, and refuses to do so twice.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

export async function migrate(connection: Connection): Promise<void> {
  const { user_version: format = 0 } =
    (await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version')) ?? {};
  if (format > FORMAT) throw new StartError('newerRecords');
  if (format === FORMAT) return;
  await inTransaction(connection, () =>
    connection.execAsync(`${MIGRATIONS.slice(format).join('\n')} PRAGMA user_version = ${FORMAT}`),
  );
}

async function queryJson<T>(connection: Connection, sql: string, ...parameters: string[]): Promise<T> {
  const row = await connection.getFirstAsync<{ json: string }>(sql, ...parameters);
  return JSON.parse(row?.json ?? '') as T;
}

/** A table's valid rows, and the rowids of the others. */
export async function readTable<Name extends TableName>(connection: Connection, name: Name) {
  const sql = `SELECT json_group_array(json_array(rowid, ${toJson(name)})) AS json FROM ${name}`;
  const rows: Row<Name>[] = [];
  const invalid: number[] = [];
  for (const [rowid, row] of await queryJson<[number, unknown][]>(connection, sql)) {
    const parsed = v.safeParse(TABLES[name].schema, row);
    if (parsed.success) rows.push(parsed.output);
    else invalid.push(rowid);
  }
  return { name, rows, invalid };
}

export function setAside(connection: Connection, name: TableName, rowids: number[]): Promise<void> {
  const chosen = `FROM ${name} WHERE rowid IN (${rowids.join()})`;
  return inTransaction(connection, () =>
    connection.execAsync(
      `INSERT INTO setAside SELECT '${name}', ${toJson(name)} ${chosen}; DELETE ${chosen}`,
    ),
  );
}

/** Validates the changes and commits them all, or none. */
export function writeChanges(connection: Connection, changes: Change[]): Promise<void> {
  async function runOver(sql: string, rows: readonly object[]) {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      await connection.getFirstAsync(sql, JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT)));
    }
  }
  return inTransaction(connection, async () => {
    for (const { table, clear, remove = [], put = [] } of changes) {
      const { schema, columns, key } = TABLES[table];
      if (clear) await connection.execAsync(`DELETE FROM ${table}`);
      await runOver(`DELETE FROM ${table} WHERE (${key.join()}) IN (${fromJson(key)})`, remove);
      await runOver(
        `INSERT OR REPLACE INTO ${table} (${columns.join()}) ${fromJson(columns)}`,
        v.parse(v.array(schema), put),
      );
    }
  });
}

/** How many reviews these words had on each day. */
export const reviewsByDay = (connection: Connection, lexemeIds: number[]) =>
  queryJson<Record<string, number>>(
    connection,
    `SELECT json_group_object(day, total) AS json FROM (SELECT day, count(*) AS total FROM reviews
       WHERE lexemeId IN (SELECT value FROM json_each(?)) AND typeof(day) = 'text' GROUP BY day)`,
    JSON.stringify(lexemeIds),
  );
