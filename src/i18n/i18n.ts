// Hermes has no plural rules of its own.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/lt.js';
import '@formatjs/intl-pluralrules/locale-data/lv.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { lt as ltDates } from 'date-fns/locale/lt';
import { lv as lvDates } from 'date-fns/locale/lv';
import { ru as ruDates } from 'date-fns/locale/ru';
import { uk as ukDates } from 'date-fns/locale/uk';
import { parseISO } from 'date-fns/parseISO';
import type { Language, Texts } from '@/dictionary/languages';
import type { Direction } from '@/dictionary/search/search';
import { en, type Catalogue } from './catalogues/en';
import { lt } from './catalogues/lt';
import { lv } from './catalogues/lv';
import { ru } from './catalogues/ru';
import { uk } from './catalogues/uk';

export type MessageId = keyof Catalogue;
export type Values = Record<string, string | number>;
export type Translate = (id: MessageId, values?: Values) => string;

export const CATALOGUES: Record<Language, Catalogue> = { lv, en, ru, uk, lt };
const DATES = {
  lv: { locale: lvDates, full: 'PPP', dayAndMonth: 'd. MMM' },
  en: { locale: enGB, full: 'PPP', dayAndMonth: 'd MMM' },
  ru: { locale: ruDates, full: 'PPP', dayAndMonth: 'd MMM' },
  uk: { locale: ukDates, full: "d MMMM y 'р.'", dayAndMonth: 'd MMM' },
  lt: { locale: ltDates, full: 'PPP', dayAndMonth: 'MMM d' },
};

export const LANGUAGE_NAMES: Texts = {
  lv: 'Latviešu',
  en: 'English',
  ru: 'Русский',
  uk: 'Українська',
  lt: 'Lietuvių',
};

export function createI18n(language: Language) {
  const compiled = Object.entries(CATALOGUES[language]).map(
    ([id, message]) => [id, compileMessage(message)] as const,
  );
  const lingui = setupI18n({ locale: language, messages: { [language]: Object.fromEntries(compiled) } });
  const t: Translate = (id, values) => lingui._(id, values);
  const { locale, ...patterns } = { ...DATES[language], weekday: 'EEEEEE' };
  const formatDate = (iso: string, style: keyof typeof patterns = 'full') =>
    format(parseISO(iso), patterns[style], { locale }).replaceAll(' ', '\u00a0');
  return { language, t, formatDate };
}

export function describeDirection(t: Translate, direction: Direction, language: Language): string {
  const code = language.toUpperCase();
  return { auto: t('search.auto'), lvToX: `LV → ${code}`, xToLv: `${code} → LV` }[direction];
}
