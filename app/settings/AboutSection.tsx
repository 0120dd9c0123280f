import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';
import { SettingRow } from './SettingRow';

const ROWS = [
  { document: 'privacy', icon: 'shield-checkmark' },
  { document: 'terms', icon: 'document-text' },
  { document: 'licences', icon: 'library' },
] as const;

export function AboutSection(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.sections.about')}>
      {ROWS.map(({ document, icon }) => (
        <SettingRow
          key={document}
          icon={icon}
          title={t(`settings.legal.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </ListGroup>
  );
}
