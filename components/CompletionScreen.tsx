import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ColorName } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppearance } from '../hooks/useAppearance';
import { Artwork, type ArtworkName } from './illustrations/Artwork';
import { Card, Icon, type IconName, Message, Row, ScaleIn, Screen, Text } from './ui';

const MAX_ARTWORK_SIZE = 220;

export interface CompletionStat {
  icon: IconName;
  color: ColorName;
  value: string;
  label: string;
}

interface CompletionScreenProps {
  artwork: ArtworkName;
  title: string;
  body?: string;
  stats: CompletionStat[];
  footer: ReactNode;
  children?: ReactNode;
}

/** The end of a lesson, challenge, drill or game. */
export function CompletionScreen({
  artwork,
  title,
  body,
  stats,
  footer,
  children,
}: CompletionScreenProps): ReactNode {
  const { playHaptic } = useAppearance();
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, useWindowDimensions().height / 4);
  useAnnouncement(title);
  useEffect(() => playHaptic('success'), [playHaptic]);

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Message
        titleVariant="headline"
        title={title}
        body={body}
        artwork={
          <ScaleIn>
            <Artwork name={artwork} size={artworkSize} />
          </ScaleIn>
        }
      />
      <Row align="stretch">
        {stats.map(({ icon, color, value, label }) => (
          <Card
            key={label}
            label={`${label}: ${value}`}
            style={styles.stat}
            contentStyle={styles.statContent}
          >
            <Icon name={icon} color={color} />
            <Text variant="title">{value}</Text>
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl },
  stat: { flex: 1 },
  statContent: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
