import { getIpa } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IpaText } from '../../components/IpaText';
import { Column, Icon, IconTile, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { SoundLesson } from '../../content/types';
import { useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';

/** Heads one sound's items in a stage, and opens that sound's page. */
export function SoundHeading({ lesson: { jamo, position } }: { lesson: SoundLesson }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('learn.unit.howToSay', { jamo })}
      onPress={() => navigation.navigate('Sound', { jamo, position })}
      style={styles.heading}
    >
      <IconTile glyph={jamo} />
      <IpaText size={18}>[{getIpa(jamo, position)}]</IpaText>
      <Column flex={1}>
        <Text weight={600} color="primary" align="right">
          {t('learn.sound.tip')}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
});
