import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, IconTile, SectionHeader, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { PATTERN_GLYPHS } from '../../constants/patternGlyphs';
import type { WeeklyPlan } from '../../domain/progress';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreferences } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

export function PlanPatterns({ plan }: { plan: WeeklyPlan }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const typicalKey = nativeLang === 'ko' ? 'typicalOfAll' : 'typical';

  return (
    <>
      <SectionHeader title={t('progress.plan.focus.title')} />
      <Card contentStyle={styles.content}>
        <Text variant="caption" color="onSurfaceVariant">
          {t(`progress.plan.focus.${plan.isTypical ? typicalKey : 'diagnosed'}`)}
        </Text>
        {plan.patterns.map((pattern) => (
          <Touchable
            key={pattern}
            aria-label={t(`patterns.${pattern}`)}
            onPress={() => navigation.navigate('Pattern', { pattern })}
            style={styles.row}
          >
            <IconTile glyph={PATTERN_GLYPHS[pattern]} />
            <Column flex={1}>
              <Text variant="subtitle">{t(`patterns.${pattern}`)}</Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
