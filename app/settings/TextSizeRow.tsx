import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { TEXT_SCALES } from '../../constants/typography';
import { TEXT_SIZES } from '../../domain/preferences';
import { useTranslation } from '../../hooks/useAppearance';
import { usePreference } from '../../hooks/usePreference';
import { OptionTile } from './OptionTile';
import { SettingLabel } from './SettingRow';

const SAMPLE_FONT_SIZE = 20;

export function TextSizeRow(): ReactNode {
  const { t } = useTranslation();
  const [selectedSize, setTextSize] = usePreference('textSize');
  // `Text` applies the selected scale, which must not change the samples.
  const unscaledFontSize = SAMPLE_FONT_SIZE / TEXT_SCALES[selectedSize];

  return (
    <Column gap="md" style={styles.container}>
      <Row gap="md">
        <SettingLabel icon="text" title={t('settings.textSize.title')} />
      </Row>
      <Row role="radiogroup" align="stretch">
        {TEXT_SIZES.map((size) => (
          <OptionTile
            key={size}
            label={t(`settings.textSize.${size}`)}
            isSelected={size === selectedSize}
            onPress={() => setTextSize(size)}
          >
            <Column align="center" justify="center" style={styles.sample}>
              <Text language="ko" weight={600} size={unscaledFontSize * TEXT_SCALES[size]}>
                가 Aa
              </Text>
            </Column>
          </OptionTile>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  sample: { flexGrow: 1 },
});
