import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useAppearance';
import type { ScoringError } from '../../hooks/useSpeechScoring';
import { Banner, type IconName } from '../ui';

const ERROR_ICONS: Record<ScoringError, IconName> = {
  too_short: 'timer-outline',
  silence: 'ear-outline',
  timeout: 'hourglass-outline',
  unavailable: 'cloud-offline-outline',
  quotaExceeded: 'moon-outline',
  recorder: 'mic-off-outline',
  interrupted: 'pause-circle-outline',
};

interface ScoringErrorBannerProps {
  error: ScoringError;
  onRetry?: () => void;
}

export function ScoringErrorBanner({ error, onRetry }: ScoringErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={ERROR_ICONS[error]}
      message={t(`recording.errors.${error}.title`)}
      detail={t(`recording.errors.${error}.hint`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
