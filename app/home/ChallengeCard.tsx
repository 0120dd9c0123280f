import { CHALLENGE_SENTENCE_COUNT } from '@ttobak/api';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card, Column, Icon, KoreanText, Row, SegmentedBar, Text } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { CHALLENGE_BONUS_XP, getChallenge } from '../../domain/challenge';
import { createChallengeSession } from '../../domain/practice';
import { createStylesHook, useTheme, useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

export function ChallengeCard(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { colors, primaryGradient } = useTheme();
  const styles = useStyles();
  const challenge = useProgress(({ progress, today }) => getChallenge(progress, today));
  const session = challenge && createChallengeSession(challenge);
  const doneCount = challenge?.doneItemIds.length ?? 0;
  const isDone = doneCount === CHALLENGE_SENTENCE_COUNT;
  const title = t('home.challenge.title');
  const countLabel = t('common.countOf', { done: doneCount, total: CHALLENGE_SENTENCE_COUNT });

  return (
    <Card
      gradient={primaryGradient}
      radius={RADIUS.card}
      label={`${title}, ${countLabel}`}
      onPress={session ? () => navigation.navigate('Practice', { session }) : undefined}
    >
      <Row gap="md">
        <Column flex={1} gap="xs">
          <Text variant="label" color="onPrimary">
            {isDone ? title : `${title} · ${t('common.xpGain', { xp: CHALLENGE_BONUS_XP })}`}
          </Text>
          {session && !isDone ? (
            <KoreanText
              accessible={false}
              text={session.items[session.startIndex].text}
              color="onPrimary"
            />
          ) : (
            <Text variant="title" color="onPrimary">
              {t(isDone ? 'home.challenge.done' : 'home.challenge.loading')}
            </Text>
          )}
        </Column>
        <View style={styles.iconCircle}>
          {session ? (
            <Icon name={isDone ? 'checkmark' : 'mic'} size={24} color="primary" />
          ) : (
            <ActivityIndicator color={colors.primary} />
          )}
        </View>
      </Row>
      <Row gap="md">
        <SegmentedBar
          segmentColors={range(CHALLENGE_SENTENCE_COUNT).map((index) =>
            index < doneCount ? colors.onPrimary : getTint(colors.onPrimary),
          )}
        />
        <Text variant="label" color="onPrimary">
          {countLabel}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  iconCircle: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.onPrimary,
  },
}));
