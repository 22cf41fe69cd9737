import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { SCHEMA, type Meta } from '@/dictionary/schema';

export type Tables = Record<string, SQLInputValue[][]>;

/**
 * Writes the bundle and returns its version, which is a hash of its content. The file is replaced
 * in one step, so a failure leaves the last good one.
 */
export function writeBundle(file: string, tables: Tables, about: Omit<Meta['about'], 'version'>): string {
  const database = new DatabaseSync(':memory:');
  const hash = createHash('sha256').update(SCHEMA).update(JSON.stringify(about));
  database.exec(`PRAGMA page_size = 32768; ${SCHEMA} BEGIN`);
  for (const [table, rows] of Object.entries(tables)) {
    if (!rows[0]) continue;
    const insert = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`);
    for (const row of rows) insert.run(...row);
    hash.update(JSON.stringify(rows));
  }
  const version = [
    hash.digest('hex').slice(0, 10),
    about.tezaurs && 'tezaurs',
    about.frequencies && 'frequencies',
  ]
    .filter(Boolean)
    .join('-');
  database.prepare("INSERT INTO meta VALUES ('about', ?)").run(JSON.stringify({ version, ...about }));
  // Created last, this table lands on the file's last page: whoever can read it has the whole file.
  database.exec('CREATE TABLE seal (version TEXT NOT NULL)');
  database.prepare('INSERT INTO seal VALUES (?)').run(version);
  database.exec('COMMIT');

  const draft = `${file}.${process.pid}.tmp`;
  try {
    mkdirSync(dirname(file), { recursive: true });
    database.prepare('VACUUM INTO ?').run(draft);
    renameSync(draft, file);
  } finally {
    database.close();
    rmSync(draft, { force: true });
  }
  return version;
}
