import type { Language } from '@ttobak/api';

import en from './en.json';
import ja from './ja.json';
import ko from './ko.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

/** Shown above both documents. Change it whenever their text changes. */
export const LEGAL_REVISION_DATE = '2027-01-08';

interface LegalSection {
  title: string;
  paragraphs: string[];
}

export const LEGAL_DOCUMENTS: Record<Language, Record<LegalDocumentName, LegalSection[]>> = {
  en,
  ja,
  ko,
  vi,
  'zh-Hans': zhHans,
};
