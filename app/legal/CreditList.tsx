import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { Chip, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { useTranslation } from '../../hooks/useAppearance';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { CREDIT_GROUPS, LICENCE_URLS } from '../../legal/credits';

export function CreditList(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <>
      <Text color="onSurfaceVariant">{t('settings.legal.creditsIntro')}</Text>
      {CREDIT_GROUPS.map(({ kind, credits }) => (
        <ListGroup key={kind} title={t(`settings.legal.credits.${kind}`)}>
          {credits.map(({ name, author, licence }) => (
            <Touchable
              key={name}
              role="link"
              onPress={() => openUrl(LICENCE_URLS[licence])}
              style={styles.row}
            >
              <Row isWrapping gap="xs" justify="space-between">
                <Text weight={600} language="en">
                  {name}
                </Text>
                <Chip label={licence} />
              </Row>
              <Text variant="caption" color="onSurfaceVariant" language="en">
                © {author}
              </Text>
            </Touchable>
          ))}
        </ListGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.md },
});
