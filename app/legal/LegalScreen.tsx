import type { ReactNode } from 'react';

import { Card, Screen, ScreenHeader } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import type { ScreenProps } from '../navigation/routes';
import { CreditList } from './CreditList';
import { LegalDocument } from './LegalDocument';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const name = route.params.document;
  return (
    <Screen header={<ScreenHeader title={t(`settings.legal.${name}`)} />}>
      {name === 'licences' ? (
        <CreditList />
      ) : (
        <Card>
          <LegalDocument name={name} />
        </Card>
      )}
    </Screen>
  );
}
