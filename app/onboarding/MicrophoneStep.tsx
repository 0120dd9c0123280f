import { type ReactNode, useState } from 'react';

import { FeatureRow } from '../../components/FeatureRow';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Button, Card } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { usePermission } from '../../hooks/usePermission';
import { useProgress } from '../../hooks/useStores';
import { MicrophoneDeniedView } from './MicrophoneDeniedView';
import type { StepProps } from './routes';
import { StepLayout } from './StepLayout';

const PRIVACY_FACTS = [
  { name: 'control', icon: 'mic', color: 'primary' },
  { name: 'cloud', icon: 'cloud-upload', color: 'reward' },
  { name: 'deletion', icon: 'shield-checkmark', color: 'success' },
] as const;

export function MicrophoneStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { reportSaveError } = useOverlay();
  const microphone = usePermission('microphone');
  const completeOnboarding = useProgress((state) => state.completeOnboarding);
  // The privacy facts precede the denied view, also when the permission was denied earlier.
  const [wasDenied, setWasDenied] = useState(false);
  const isGranted = microphone.status === 'granted';

  function finishOnboarding(): void {
    completeOnboarding().catch(reportSaveError);
  }

  async function requestMicrophone(): Promise<void> {
    if ((await microphone.requestPermission()) === 'granted') finishOnboarding();
    else setWasDenied(true);
  }

  if (wasDenied && !isGranted) {
    return (
      <MicrophoneDeniedView
        onBack={() => navigation.goBack()}
        onOpenSettings={() => void microphone.openSettings()}
        onSkip={finishOnboarding}
      />
    );
  }

  return (
    <StepLayout
      stepNumber={2}
      artwork="microphone"
      title={t(isGranted ? 'onboarding.microphone.grantedTitle' : 'onboarding.microphone.title')}
      body={t(isGranted ? 'onboarding.microphone.grantedBody' : 'onboarding.microphone.body')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={t(isGranted ? 'onboarding.microphone.start' : 'common.continue')}
          onPress={() => void requestMicrophone()}
        />
      }
    >
      <Card>
        {PRIVACY_FACTS.map(({ name, icon, color }) => (
          <FeatureRow
            key={name}
            icon={icon}
            color={color}
            title={t(`onboarding.facts.${name}.title`)}
            body={t(`onboarding.facts.${name}.body`)}
          />
        ))}
      </Card>
    </StepLayout>
  );
}
