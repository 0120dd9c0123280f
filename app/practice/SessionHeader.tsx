import type { ReactNode } from 'react';

import { Column, IconButton, ProgressBar, Row, SegmentedBar, Text } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import { getScoreBand } from '../../constants/scoreBands';
import type { PracticeItem } from '../../domain/practice';
import { getLatestTotal } from '../../domain/scoreHistory';
import { getBestScore } from '../../domain/units';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

const MAX_SEGMENT_COUNT = 16;

interface SessionHeaderProps {
  items: PracticeItem[];
  itemIndex: number;
  isScored: boolean;
  onClose: () => void;
}

export function SessionHeader({
  items,
  itemIndex,
  isScored,
  onClose,
}: SessionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useProgress((state) => state.progress);
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;

  function getSegmentColor({ id, text }: PracticeItem, index: number): ColorName {
    if (index === itemIndex && !isScored) return 'primary';
    const total = getLatestTotal(progress, text) ?? getBestScore(progress, id);
    return index > itemIndex || total === null ? 'progressTrack' : getScoreBand(total);
  }

  if (items.length === 1) {
    return (
      <Row gap="md">
        {closeButton}
        <Text role="heading" variant="title">
          {t(isScored ? 'result.title' : 'practice.title')}
        </Text>
      </Row>
    );
  }

  return (
    <Row gap="md">
      {closeButton}
      {items.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedBar
          segmentColors={items.map((item, index) => colors[getSegmentColor(item, index)])}
        />
      ) : (
        <Column flex={1}>
          <ProgressBar fraction={(itemIndex + 1) / items.length} height={7} />
        </Column>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {itemIndex + 1} / {items.length}
      </Text>
    </Row>
  );
}
