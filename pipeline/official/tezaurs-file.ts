import { on } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { InputError, type Report } from '../faults';
import { textOf, toSourceEntry, type Element, type SourceEntry } from './tezaurs-entry';

const TEI_NAMESPACE = 'http://www.tei-c.org/ns/1.0';

async function openXml(file: string): Promise<{ stream: Readable; bytes: number }> {
  if (!/\.zip$/i.test(file)) return { bytes: statSync(file).size, stream: createReadStream(file) };
  const zip = await promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open)(file, { autoClose: false });
  try {
    for await (const [entry] of on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[yauzl.Entry]>) {
      if (!/^(?!__MACOSX).*\.xml$/i.test(entry.fileName)) continue;
      return {
        stream: await promisify<yauzl.Entry, Readable>(zip.openReadStream).call(zip, entry),
        bytes: entry.uncompressedSize,
      };
    }
    throw new Error('the zip holds no XML file');
  } finally {
    zip.close();
  }
}

/** A parser that builds one entry at a time. It knows no entities but XML's own, so it resolves none. */
function createParser(onElement: (element: Element, line: number) => void) {
  const parser = new SaxesParser();
  const open: Element[] = [];
  let hiddenDepth = 0;
  let hasRoot = false;

  parser.on('error', ({ message }) => {
    throw new Error(hasRoot ? `the XML is truncated or damaged at ${message}` : 'it is not an XML file');
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'TEI') throw new Error(`its root element is <${name}>, not <TEI>`);
    if (attributes.type === 'supplemental' || attributes.type === 'inflection')
      throw new Error('it is the word-forms export, which has no definitions');
    if (!hasRoot && attributes.xmlns !== TEI_NAMESPACE)
      throw new Error('it is in the older format, from before April 2026');
    hasRoot = true;
    if (hiddenDepth > 0 || attributes.rend === 'hidden') {
      hiddenDepth++;
    } else if (open.length > 0 || name === 'entry' || name === 'edition') {
      const element = { name, attributes, children: [] };
      open.at(-1)?.children.push(element);
      open.push(element);
    }
  });
  const addText = (text: string) => void (hiddenDepth === 0 && open.at(-1)?.children.push(text));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    if (hiddenDepth > 0) return void hiddenDepth--;
    const element = open.pop();
    if (element && open.length === 0) onElement(element, parser.line);
  });
  return parser;
}

/** Streams the TEI export, zipped or not, and keeps the entries that have one of the wanted lemmas. */
export async function readTezaurs(
  file: string,
  wanted: Set<string>,
  report: Report,
  progress: (fraction: number) => void,
) {
  const entries: SourceEntry[] = [];
  let edition = 'Tēzaurs.lv';
  let count = 0;
  const parser = createParser((element, line) => {
    if (element.name === 'edition') return void (edition = textOf(element) || edition);
    try {
      const entry = toSourceEntry(element, wanted);
      // Parsed strings are slices of the file's chunks, and would keep the whole file in memory.
      if (entry) entries.push(structuredClone(entry));
      count++;
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      report({ file, line }, `entry ${element.attributes['xml:id'] ?? ''}: ${error.message}`);
    }
  });

  try {
    const { stream, bytes } = await openXml(file);
    const decoder = new TextDecoder();
    let read = 0;
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      parser.write(decoder.decode(chunk, { stream: true }));
      progress((read += chunk.length) / bytes);
    }
    parser.close();
    if (count === 0) throw new Error('it holds no dictionary entries');
  } catch (error) {
    throw new InputError(`Cannot read ${file} as the Tēzaurs export: ${(error as Error).message}`, {
      cause: error,
    });
  }
  return { edition, entries };
}
