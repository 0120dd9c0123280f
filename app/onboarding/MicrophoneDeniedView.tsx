import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/FeatureRow';
import { Button, Card } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useAppearance';
import { StepLayout } from './StepLayout';

interface MicrophoneDeniedViewProps {
  onBack: () => void;
  onOpenSettings: () => void;
  onSkip: () => void;
}

export function MicrophoneDeniedView({
  onBack,
  onOpenSettings,
  onSkip,
}: MicrophoneDeniedViewProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('recording.microphoneOff'));
  return (
    <StepLayout
      stepNumber={2}
      artwork="microphoneOff"
      title={t('recording.microphoneOff')}
      body={t('onboarding.denied.body')}
      onBack={onBack}
      footer={
        <>
          <Button icon="settings-outline" label={t('common.settings')} onPress={onOpenSettings} />
          <Button variant="text" label={t('onboarding.denied.skip')} onPress={onSkip} />
        </>
      }
    >
      <Card>
        <FeatureRow
          icon="toggle"
          title={t('onboarding.denied.settings.title')}
          body={t('onboarding.denied.settings.body')}
        />
        <FeatureRow
          icon="book"
          color="success"
          title={t('onboarding.denied.browse.title')}
          body={t('onboarding.denied.browse.body')}
        />
      </Card>
    </StepLayout>
  );
}
