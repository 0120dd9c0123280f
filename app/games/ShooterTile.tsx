import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getWeakPatterns } from '../../domain/diagnosis';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { usePreferences, useProgress } from '../../hooks/useStores';
import { DarkAppearance } from '../game/frame/SceneAppearance';
import { SCENE_COLORS } from '../game/gameDesigns';
import { GameIcon } from '../game/GameIcon';
import { useRecordLabel } from './useRecordLabel';

const SKY_GRADIENT = ['#1B3775', '#3468CC'] as const;

/** The wide tile. It names the weak pattern that the games lean toward most. */
export function ShooterTile({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const weakestPattern = useProgress(
    ({ progress }) => getWeakPatterns(progress, nativeLang).patterns[0],
  );
  const recordLabel = useRecordLabel('shooter');

  return (
    <Card
      gradient={SKY_GRADIENT}
      radius={RADIUS.card}
      onPress={onPress}
      contentStyle={styles.content}
    >
      <View style={styles.clouds}>
        <Svg width={220} height={70} viewBox="0 0 220 70">
          <Path
            d="M0 70a26 26 0 0 1 40-18 36 36 0 0 1 66-12 26 26 0 0 1 40 0 44 44 0 0 1 74-26V70z"
            fill="#FFFFFF"
            opacity={0.1}
          />
        </Svg>
      </View>
      <DarkAppearance>
        <Column flex={1} gap="xs" align="flex-start">
          <View style={styles.pattern}>
            <Text variant="label">{t(`patterns.${weakestPattern}`)}</Text>
          </View>
          <Text variant="headline" size={24}>
            {t('games.shooter.title')}
          </Text>
          <Text>{t('games.shooter.tagline')}</Text>
          <Row gap="xs" style={styles.record}>
            <Icon name={recordLabel === null ? 'play-circle' : 'trophy'} size={16} color="reward" />
            <Text variant="label" style={styles.recordText}>
              {recordLabel ?? t('games.notPlayed')}
            </Text>
          </Row>
        </Column>
      </DarkAppearance>
      <GameIcon game="shooter" size={isCompact ? 96 : 136} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', padding: 20 },
  clouds: { position: 'absolute', right: 0, bottom: 0 },
  pattern: {
    marginBottom: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: SCENE_COLORS.highlight,
  },
  record: { marginTop: SPACING.xs },
  recordText: { flexShrink: 1, color: SCENE_COLORS.gold },
});
