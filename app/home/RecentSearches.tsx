import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useOverlay } from '../../components/overlay/useOverlay';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

export function RecentSearches({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reportSaveError } = useOverlay();
  const recentSearches = useProgress(({ progress }) => progress.recentSearches);
  const clearRecentSearches = useProgress((state) => state.clearRecentSearches);
  if (recentSearches.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {recentSearches.map((text) => (
        <Touchable
          key={text}
          aria-label={t('home.search.recent', { text })}
          onPress={() => onSelect(text)}
          style={styles.target}
        >
          <Row gap="xs" style={styles.chip}>
            <Icon name="time-outline" size={14} color="onSurfaceVariant" />
            <Text language="ko" variant="caption" numberOfLines={1} style={styles.text}>
              {text}
            </Text>
          </Row>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('home.search.clearRecent')}
        onPress={() => void clearRecentSearches().catch(reportSaveError)}
        style={styles.target}
      >
        <Icon name="trash-outline" size={18} color="onSurfaceVariant" />
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { marginHorizontal: -SPACING.lg, marginVertical: -6 },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { alignItems: 'center', justifyContent: 'center' },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { maxWidth: 180 },
}));
