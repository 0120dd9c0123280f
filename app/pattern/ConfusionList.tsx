import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeatureRow } from '../../components/FeatureRow';
import { ListGroup } from '../../components/ListGroup';
import { Column, Icon, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { Confusion } from '../../domain/sounds';
import { useTranslation } from '../../hooks/useAppearance';

interface ConfusionDisplay {
  kind: 'omission' | 'insertion' | 'unidentified' | 'substitution';
  /** Stands for what was recognized. */
  glyph: string;
}

function getConfusionDisplay({ errorType, recognizedJamo }: Confusion): ConfusionDisplay {
  if (errorType === 'omission') return { kind: 'omission', glyph: '×' };
  if (errorType === 'insertion') return { kind: 'insertion', glyph: '+' };
  if (recognizedJamo === null) return { kind: 'unidentified', glyph: '?' };
  return { kind: 'substitution', glyph: recognizedJamo };
}

function ConfusionRow({ confusion }: { confusion: Confusion }): ReactNode {
  const { t } = useTranslation();
  const { jamo, position, count } = confusion;
  const { kind, glyph } = getConfusionDisplay(confusion);
  return (
    <Row accessible gap="md" style={styles.row}>
      <Row aria-hidden gap="xs">
        <Text language="ko" variant="headline" align="center" style={styles.glyph}>
          {jamo}
        </Text>
        <Icon name="arrow-forward" size={14} color="onSurfaceVariant" />
        <Text language="ko" variant="headline" color="error" align="center" style={styles.glyph}>
          {glyph}
        </Text>
      </Row>
      <Column flex={1}>
        <Text weight={600}>
          {t(`progress.pattern.confusions.${kind}`, { jamo, recognizedJamo: glyph })}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t(`positions.${position}`)} · {t('progress.pattern.confusions.count', { count })}
        </Text>
      </Column>
    </Row>
  );
}

export function ConfusionList({ confusions }: { confusions: Confusion[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('progress.pattern.confusions.title')}>
      {confusions.length > 0 ? (
        confusions.map((confusion, index) => <ConfusionRow key={index} confusion={confusion} />)
      ) : (
        <View style={styles.row}>
          <FeatureRow
            icon="checkmark-done"
            color="success"
            title={t('progress.pattern.confusions.emptyTitle')}
            body={t('progress.pattern.confusions.emptyBody')}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, glyph: { minWidth: 28 } });
