import type { ReactNode } from 'react';

import { LanguageOptions } from '../../components/LanguageOptions';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SheetHeader } from '../../components/SheetHeader';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreference } from '../../hooks/usePreference';

export function LanguageSheet({ preference }: { preference: 'uiLang' | 'nativeLang' }): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const [selectedLanguage, setLanguage] = usePreference(preference);
  return (
    <>
      <SheetHeader
        title={t(`settings.${preference}.title`)}
        subtitle={t(`settings.${preference}.hint`)}
      />
      <LanguageOptions
        selectedLanguage={selectedLanguage}
        onSelect={(language) => {
          setLanguage(language);
          closeOverlay();
        }}
      />
    </>
  );
}
