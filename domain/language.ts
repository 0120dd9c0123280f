import { type Language, LANGUAGES } from '@ttobak/api';

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().split(/[-_]/)[0];
}

/** Returns the first supported language of the BCP 47 `languageTags`, or English. */
export function getDeviceLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return supportedLanguages.at(0) ?? 'en';
}
