import type { Language } from '@ttobak/api';

/** Each language under its own name, so that it is recognizable in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  ja: '日本語',
  vi: 'Tiếng Việt',
  ko: '한국어',
};
