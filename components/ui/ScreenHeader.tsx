import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useAppearance';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen, with its back button. */
export function ScreenHeader({ title, subtitle, trailing }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column flex={1}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
