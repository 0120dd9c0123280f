import type { Language } from '@ttobak/api';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import { memoize } from 'es-toolkit';
import { I18n } from 'i18n-js';

import en from './en.json';
import ja from './ja.json';
import ko from './ko.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';

type Leaf = string | { one: string; other: string };
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

export interface Translator {
  language: Language;
  t: (key: TranslationKey, values?: Record<string, string | number>) => string;
  /** `date` is a calendar date (`YYYY-MM-DD`) or an ISO timestamp. */
  formatDate: (date: string, options: Intl.DateTimeFormatOptions) => string;
  formatNumber: (value: number) => string;
}

const MESSAGES = { en, ja, ko, vi, 'zh-Hans': zhHans };

/**
 * Reuses formatters, which are slow to construct. A formatter keeps its time zone when the device
 * changes to another, so each one uses UTC and receives the local time shifted to UTC.
 */
function createDateFormatter(language: Language): Translator['formatDate'] {
  const getFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }),
    { getCacheKey: (options) => JSON.stringify(options) },
  );
  return (date, options) => {
    const instant = parseISO(date);
    return getFormat(options).format(subMinutes(instant, instant.getTimezoneOffset()));
  };
}

export function createTranslator(language: Language): Translator {
  const i18n = new I18n({ [language]: MESSAGES[language] }, { locale: language });
  const numberFormat = new Intl.NumberFormat(language);
  return {
    language,
    t: (key, values) => i18n.t(key, values),
    formatDate: createDateFormatter(language),
    formatNumber: (value) => numberFormat.format(value),
  };
}
