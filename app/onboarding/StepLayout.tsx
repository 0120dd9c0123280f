import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork, type ArtworkName } from '../../components/illustrations/Artwork';
import { IconButton, Message, Row, Screen, SegmentedBar, Text } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';

const STEP_COUNT = 2;

interface StepLayoutProps {
  /** Starts at 1. */
  stepNumber: number;
  artwork: ArtworkName;
  title: string;
  body: string;
  footer: ReactNode;
  children: ReactNode;
  onBack?: () => void;
}

export function StepLayout({
  stepNumber,
  artwork,
  title,
  body,
  footer,
  children,
  onBack,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const segmentColors = range(STEP_COUNT).map((index) =>
    index < stepNumber ? colors.primary : colors.progressTrack,
  );

  const header = (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <SegmentedBar segmentColors={segmentColors} />
      <Text
        aria-label={t('onboarding.step', { step: stepNumber, total: STEP_COUNT })}
        variant="caption"
        color="onSurfaceVariant"
      >
        {stepNumber} / {STEP_COUNT}
      </Text>
    </Row>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <Message
        artwork={<Artwork name={artwork} size={isCompact ? 96 : 190} />}
        titleVariant={isCompact ? 'title' : 'headline'}
        title={title}
        body={body}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  content: { justifyContent: 'center', gap: SPACING.xl },
  compactContent: { justifyContent: 'center', paddingTop: 0 },
});
