import * as v from 'valibot';
import { FORMAT } from './migrations';
import { TABLE_NAMES, TABLES, type Records } from './records';

const APP = 'offline-latvian-dictionary';
export const MAX_BACKUP_MEGABYTES = 100;

export type BackupFault = 'oversized' | 'foreign' | 'truncated' | 'newer' | 'damaged';

export interface Backup {
  createdAt: string;
  records: Records;
}

/** A file that the user chose. Its size is known before it is read. */
export interface ChosenFile {
  size: number;
  text(): Promise<string>;
}

const Envelope = v.looseObject({ app: v.literal(APP), format: v.unknown() });
const Content = v.object({
  format: v.literal(FORMAT),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  records: v.object(Object.fromEntries(TABLE_NAMES.map((name) => [name, v.array(TABLES[name].schema)]))),
});

export const writeBackup = (records: Records, now: Date): string =>
  JSON.stringify({ app: APP, format: FORMAT, createdAt: now.toISOString(), records });

export async function readBackup(file: ChosenFile): Promise<Backup | BackupFault> {
  if (file.size > MAX_BACKUP_MEGABYTES * 1e6) return 'oversized';
  const text = (await file.text()).trim();
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) return text.slice(0, 100).includes(`"${APP}"`) ? 'truncated' : 'foreign';
  if (!v.is(Envelope, json.output)) return 'foreign';
  if (typeof json.output.format === 'number' && json.output.format > FORMAT) return 'newer';
  const content = v.safeParse(Content, json.output, { abortEarly: true });
  return content.success
    ? { createdAt: content.output.createdAt, records: content.output.records as Records }
    : 'damaged';
}
