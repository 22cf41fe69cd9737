import { clean } from '@/latvian/text';

export const withoutLeadingWord = (cleaned: string): string => cleaned.replace(/^(?:to|the|an?) /, '');

/** The texts that an equivalent stands for: no gloss in brackets, and each verb of an aspect pair. */
export const spellingsOf = (equivalent: string): string[] =>
  equivalent
    .replace(/\([^)]*\)/g, '')
    .split('/')
    .map(clean)
    .filter(Boolean);
