import type { ReactNode } from 'react';

import { LanguageOptions } from '../../components/LanguageOptions';
import { Button } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreference } from '../../hooks/usePreference';
import type { StepProps } from './routes';
import { StepLayout } from './StepLayout';

export function LanguageStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [nativeLang, setNativeLang] = usePreference('nativeLang');
  return (
    <StepLayout
      stepNumber={1}
      artwork="language"
      hasTallContent
      title={t('onboarding.language.title')}
      body={t('onboarding.language.body')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('Microphone')} />
      }
    >
      <LanguageOptions selectedLanguage={nativeLang} onSelect={setNativeLang} />
    </StepLayout>
  );
}
