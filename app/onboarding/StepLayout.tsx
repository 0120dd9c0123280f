import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ArtworkName } from '../../components/illustrations/Artwork';
import { ScreenHero } from '../../components/ScreenHero';
import { IconButton, Row, Screen, SegmentedBar, Text } from '../../components/ui';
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
  /** Shrinks the hero, so that `children` fit without scrolling. */
  hasTallContent?: boolean;
  onBack?: () => void;
}

export function StepLayout({
  stepNumber,
  artwork,
  title,
  body,
  footer,
  children,
  hasTallContent = false,
  onBack,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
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
      <ScreenHero
        artwork={artwork}
        artworkSize={height / (hasTallContent ? 6.5 : 4.5)}
        title={title}
        body={body}
        isCondensed={isCompact && hasTallContent}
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
