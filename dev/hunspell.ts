import { execFileSync } from 'node:child_process';
import type { Language } from '@/dictionary/languages';
import { InputError } from '../pipeline/faults';

const DICTIONARIES: Record<Language, string> = {
  lv: 'lv_LV',
  en: 'en_GB,en_US',
  ru: 'ru_RU',
  uk: 'uk_UA',
  lt: 'lt_LT',
};

/** Runs Hunspell over one word a line. `-L` lists those that it rejects, and `-a` suggests. */
export function hunspell(mode: '-L' | '-a', language: Language, words: Iterable<string>): string {
  try {
    return execFileSync('hunspell', [mode, '-i', 'utf-8', '-d', DICTIONARIES[language]], {
      input: `${[...words].join('\n')}\n`,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
  } catch (cause) {
    throw new InputError(`This needs Hunspell with its ${DICTIONARIES[language]} dictionary.`, { cause });
  }
}
