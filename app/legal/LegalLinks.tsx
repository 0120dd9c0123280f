import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOverlay } from '../../components/overlay/useOverlay';
import { SheetHeader } from '../../components/SheetHeader';
import { Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { LEGAL_DOCUMENT_NAMES, type LegalDocumentName } from '../../legal/documents';
import { LegalDocument } from './LegalDocument';

/** Opens each document in a sheet, so that it also works outside a navigator. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();

  function openDocument(name: LegalDocumentName): void {
    void showSheet(
      <>
        <SheetHeader title={t(`settings.legal.${name}`)} />
        <LegalDocument name={name} />
      </>,
    );
  }

  return (
    <Row isWrapping justify="center">
      {LEGAL_DOCUMENT_NAMES.map((name) => (
        <Touchable key={name} onPress={() => openDocument(name)} style={styles.link}>
          <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
            {t(`settings.legal.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
