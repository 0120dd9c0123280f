import type { ReactNode } from 'react';

import { Meaning } from '../../../components/Meaning';
import { Button, Card, Icon, Row, Text, Touchable } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createReviewSession } from '../../../domain/games/summary';
import type { GameItem } from '../../../domain/games/verdicts';
import { createStylesHook, useTranslation } from '../../../hooks/useAppearance';
import { useStackNavigation } from '../../navigation/routes';

/** Opens Practice with one missed item, or with all of them. */
export function MissedItemsCard({ items }: { items: GameItem[] }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const styles = useStyles();

  function openPractice(practiceItems: GameItem[]): void {
    navigation.navigate('Practice', { session: createReviewSession(practiceItems) });
  }

  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t('games.results.missed')}
      </Text>
      <Row isWrapping>
        {items.map((item) => (
          <Touchable
            key={item.id}
            aria-label={t('games.results.practise', { text: item.text })}
            onPress={() => openPractice([item])}
            style={styles.item}
          >
            <Text language="ko" variant="title" size={18}>
              {item.text}
            </Text>
            <Meaning
              translations={item.translations}
              variant="caption"
              color="onSurfaceVariant"
              style={styles.meaning}
            />
            <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
          </Touchable>
        ))}
      </Row>
      {items.length > 1 && (
        <Button
          variant="secondary"
          icon="mic"
          label={t('games.results.practiseAll')}
          onPress={() => openPractice(items)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  meaning: { flexShrink: 1 },
}));
