import { type ReactNode, useRef, useState } from 'react';
import type { ViewInstance } from 'react-native';

import { useOverlay } from '../../components/overlay/useOverlay';
import { ReportCountdown } from '../../components/ReportCountdown';
import { Button, Screen, ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import { useProgress } from '../../hooks/useStores';
import { ImageFrame } from './ImageFrame';
import { ReportDetails } from './ReportDetails';
import { ReportImage } from './ReportImage';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showToast } = useOverlay();
  const report = useProgress(({ progress }) => progress.monthReport);
  const imageRef = useRef<ViewInstance>(null);
  const [isSharing, setIsSharing] = useState(false);
  const header = <ScreenHeader title={t('progress.report.title')} />;

  function shareImage(): void {
    setIsSharing(true);
    sharing
      .shareViewAsImage(imageRef)
      .catch(() => showToast({ message: t('progress.report.shareFailed'), tone: 'error' }))
      .finally(() => setIsSharing(false));
  }

  if (!report) {
    return (
      <Screen header={header}>
        <ReportCountdown />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="share-outline"
          label={t('progress.report.share')}
          isBusy={isSharing}
          onPress={shareImage}
        />
      }
    >
      <ImageFrame imageRef={imageRef}>
        <ReportImage report={report} />
      </ImageFrame>
      <ReportDetails report={report} />
    </Screen>
  );
}
