import type { Translations } from '@ttobak/api';
import type { ReactNode } from 'react';

import { usePreferences } from '../hooks/useStores';
import { Text, type TextProps } from './ui/Text';

/** The translation in the learner's native language. Renders nothing when that is Korean. */
export function Meaning({
  translations,
  ...textProps
}: TextProps & { translations: Translations | null }): ReactNode {
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  if (translations === null || nativeLang === 'ko') return null;
  return (
    <Text language={nativeLang} {...textProps}>
      {translations[nativeLang]}
    </Text>
  );
}
