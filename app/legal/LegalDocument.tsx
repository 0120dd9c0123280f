import type { ReactNode } from 'react';

import { Column, SectionHeader, Text } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import {
  LEGAL_DOCUMENTS,
  LEGAL_REVISION_DATE,
  type LegalDocumentName,
} from '../../legal/documents';

export function LegalDocument({ name }: { name: LegalDocumentName }): ReactNode {
  const { t, language, formatDate } = useTranslation();
  const date = formatDate(LEGAL_REVISION_DATE, { year: 'numeric', month: 'long', day: 'numeric' });
  return (
    <>
      <Text variant="caption" color="onSurfaceVariant">
        {t('settings.legal.updated', { date })}
      </Text>
      {LEGAL_DOCUMENTS[language][name].map(({ title, paragraphs }) => (
        <Column key={title} gap="sm">
          <SectionHeader title={title} />
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="onSurfaceVariant">
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </>
  );
}
