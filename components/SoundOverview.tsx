import { getPatternTags, type PhonemePosition } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getSoundGuide } from '../content/sounds';
import { useTranslation } from '../hooks/useAppearance';
import { usePreferences } from '../hooks/useStores';
import { MouthDiagram } from './illustrations/MouthDiagram';
import { IpaText } from './IpaText';
import { Chip, Column, Row, Text } from './ui';

const MAX_DIAGRAM_SIZE = 176;
const DIAGRAM_WIDTH_RATIO = 0.4;

interface SoundOverviewProps {
  jamo: string;
  position: PhonemePosition;
  ipa: string;
}

/** A sound's mouth diagram beside its IPA, position, patterns and articulation. */
export function SoundOverview({ jamo, position, ipa }: SoundOverviewProps): ReactNode {
  const { t } = useTranslation();
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const diagramSize = Math.min(MAX_DIAGRAM_SIZE, useWindowDimensions().width * DIAGRAM_WIDTH_RATIO);
  return (
    <Row gap="lg">
      <MouthDiagram
        jamo={jamo}
        position={position}
        size={diagramSize}
        accessibilityLabel={t('result.sheet.diagram', { jamo })}
      />
      <Column flex={1} gap="sm">
        <Row isWrapping style={{ rowGap: 0 }}>
          <Text role="heading" language="ko" variant="display" size={42}>
            {jamo}
          </Text>
          <IpaText size={22}>[{ipa}]</IpaText>
        </Row>
        <Row isWrapping gap="xs">
          <Chip label={t(`positions.${position}`)} />
          {getPatternTags(jamo, position)
            .filter((pattern) => pattern !== 'final')
            .map((pattern) => (
              <Chip key={pattern} color="onSurfaceVariant" label={t(`patterns.${pattern}`)} />
            ))}
        </Row>
        <Text language={nativeLang} variant="caption" color="onSurfaceVariant">
          {getSoundGuide(jamo, position).advice[nativeLang].articulation}
        </Text>
      </Column>
    </Row>
  );
}
