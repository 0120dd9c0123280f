import { PATTERNS } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatScoreChange } from '../../components/formatScoreChange';
import { Artwork } from '../../components/illustrations/Artwork';
import { Column, Icon, IconTile, Row } from '../../components/ui';
import { Text, type TextProps } from '../../components/ui/Text';
import { Wordmark } from '../../components/Wordmark';
import { RADIUS, SPACING } from '../../constants/layout';
import { PATTERN_GLYPHS } from '../../constants/patternGlyphs';
import type { MonthReport } from '../../domain/progress';
import { useTranslation } from '../../hooks/useAppearance';
import { ReportBackground } from './ReportBackground';

/** Ignores the system font scale, because the image has a fixed size. */
function ImageText(textProps: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...textProps} />;
}

function ScoreChangePanel({ scoreDelta }: Pick<MonthReport, 'scoreDelta'>): ReactNode {
  const { t } = useTranslation();
  const textKey = scoreDelta === null ? 'noChange' : 'change';
  return (
    <Row gap="md" style={styles.panel}>
      {scoreDelta === null ? (
        <Icon name="calendar-outline" size={28} color="primary" />
      ) : (
        <ImageText
          language="en"
          variant="display"
          color={Math.round(scoreDelta) > 0 ? 'success' : 'onSurface'}
        >
          {formatScoreChange(scoreDelta)}
        </ImageText>
      )}
      <Column flex={1}>
        <ImageText variant="subtitle">{t(`progress.report.${textKey}`)}</ImageText>
        <ImageText variant="caption" size={14} style={styles.secondaryText}>
          {t(`progress.report.${textKey}Caption`)}
        </ImageText>
      </Column>
    </Row>
  );
}

function GraduatedPatterns({ graduated }: Pick<MonthReport, 'graduated'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <Icon name="school" size={18} color="success" />
        <ImageText variant="subtitle">
          {t('progress.report.graduatedCount', { count: graduated.length })}
        </ImageText>
      </Row>
      <Row justify="space-between">
        {PATTERNS.map((pattern) => {
          const isGraduated = graduated.includes(pattern);
          return (
            <Column key={pattern} style={!isGraduated && styles.ungraduated}>
              <IconTile
                glyph={PATTERN_GLYPHS[pattern]}
                size={42}
                color={isGraduated ? 'success' : 'onSurface'}
              />
              {isGraduated && (
                <Column style={styles.checkmark}>
                  <Icon name="checkmark-circle" size={16} color="success" />
                </Column>
              )}
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

/** Fills an `ImageFrame`. Hidden from screen readers, which get its figures from `ReportDetails`. */
export function ReportImage({ report }: { report: MonthReport }): ReactNode {
  const { t, formatDate, formatNumber } = useTranslation();
  return (
    <Column aria-hidden flex={1} justify="space-between" style={styles.content}>
      <ReportBackground />
      <Row justify="space-between">
        <Wordmark size={24} />
        <ImageText variant="caption" size={14}>
          {formatDate(report.generatedAt, { year: 'numeric', month: 'short', day: 'numeric' })}
        </ImageText>
      </Row>
      <Row gap="xs">
        <Column flex={1}>
          <ImageText variant="title">{t('progress.report.headline')}</ImageText>
          <ImageText language="en" variant="display" size={64} color="reward">
            {formatNumber(report.checks)}
          </ImageText>
          <ImageText style={styles.secondaryText}>
            {t('progress.report.checksCaption', { count: report.checks })}
          </ImageText>
        </Column>
        <Artwork name="medal" size={128} />
      </Row>
      <ScoreChangePanel scoreDelta={report.scoreDelta} />
      <GraduatedPatterns graduated={report.graduated} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl },
  panel: {
    minHeight: 62,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: '#FFFFFF1F',
    backgroundColor: '#FFFFFF12',
  },
  secondaryText: { opacity: 0.8 },
  ungraduated: { opacity: 0.4 },
  checkmark: { position: 'absolute', top: -5, right: -5 },
});
