import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describeFault, InputError, type Place, type Report } from './faults';

export type Row<Column extends string> = Record<Column, string> & Place;

/** No cell holds a tab or a line break, so quotes are undone cell by cell, and a stray one cannot swallow the next rows. */
const tidy = (cell: string) =>
  (/^".*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell)
    .replace(/\s{2,}|\u00a0/g, ' ')
    .trim()
    .normalize('NFC');

/** The lines of a tab-separated file that are not empty. */
export function readLines(file: string): { line: number; cells: string[] }[] {
  const records: string[][] = parse(readFileSync(file), {
    bom: true,
    delimiter: '\t',
    quote: false,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
  });
  const lines = records
    .map((cells, index) => ({ line: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
  const garbled = lines.find(({ cells }) => cells.some((cell) => cell.includes('\ufffd')));
  if (garbled)
    throw new InputError(
      describeFault({ file, ...garbled }, 'this is not UTF-8 text; save the file as UTF-8'),
    );
  return lines;
}

/** Reads a table by the names in its header. Other columns, such as a proofreader's notes, are ignored. */
export function readTable<Column extends string>(
  file: string,
  columns: readonly Column[],
  report: Report,
): Row<Column>[] {
  const [header = { line: 1, cells: [] }, ...lines] = readLines(file);
  const names = header.cells.map((name) => name.toLowerCase());
  const faulty = columns.filter((column) => names.filter((name) => name === column).length !== 1);
  if (faulty.length > 0) {
    const cause = `the first row must be a tab-separated header that names each of these once: ${faulty.join(', ')}`;
    throw new InputError(describeFault({ file, ...header }, cause));
  }
  const places = columns.map((column) => [column, names.indexOf(column)] as const);
  return lines.flatMap(({ line, cells }) => {
    if (cells.slice(names.length).some(Boolean)) {
      report({ file, line }, `the row has ${cells.length} cells, but the header has ${names.length}`);
      return [];
    }
    const row: Record<string, string | number> = { file, line };
    for (const [column, place] of places) row[column] = cells[place] ?? '';
    return row as Row<Column>;
  });
}
