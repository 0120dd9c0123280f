import { chunk, groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column, Row, Screen, SectionHeader, Text } from '../../components/ui';
import { SOUND_GUIDES } from '../../content/sounds';
import type { ContentUnit } from '../../content/types';
import { UNITS } from '../../content/units';
import { getUnitStatus, type UnitStatus } from '../../domain/units';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { SoundChart } from './SoundChart';
import { StageTile } from './StageTile';
import { TrackCard } from './TrackCard';
import { UnitRow } from './UnitRow';

const STAGE_COLUMN_COUNT = 2;

export function LearnScreen(): ReactNode {
  const { t } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const {
    courseDay: courseDays,
    stage: stages,
    track: trackParts,
    theme: themes,
  } = groupBy(UNITS, ({ kind }) => kind);

  function countUnits(units: ContentUnit[], state: UnitStatus['state']): number {
    return units.filter((unit) => getUnitStatus(unit, progress, today).state === state).length;
  }

  function formatDoneCount(units: ContentUnit[]): string {
    return t('learn.course.doneCount', { done: countUnits(units, 'done'), total: units.length });
  }

  return (
    <Screen>
      <Text role="heading" variant="headline">
        {t('tabs.learn')}
      </Text>

      <SectionHeader title={t('learn.course.title')} detail={formatDoneCount(courseDays)} />
      <Column gap="sm">
        {courseDays.map((unit) => (
          <UnitRow key={unit.id} unit={unit} />
        ))}
      </Column>

      <SectionHeader
        color="success"
        title={t('learn.stages.title')}
        detail={t('learn.stages.detail')}
      />
      {chunk(stages, STAGE_COLUMN_COUNT).map((units, rowIndex) => (
        <Row key={rowIndex} gap="md" align="stretch">
          {units.map((unit) => (
            <StageTile key={unit.id} unit={unit} />
          ))}
        </Row>
      ))}

      <SectionHeader
        color="streak"
        title={t('learn.tracks.title')}
        detail={t('learn.tracks.openCount', {
          open: trackParts.length - countUnits(trackParts, 'locked'),
          total: trackParts.length,
        })}
      />
      {Object.entries(groupBy(trackParts, ({ topic }) => topic)).map(([topic, parts]) => (
        <TrackCard key={topic} parts={parts} />
      ))}

      <SectionHeader
        color="reward"
        title={t('learn.themes.title')}
        detail={
          countUnits(themes, 'locked') > 0 ? t('learn.themes.locked') : formatDoneCount(themes)
        }
      />
      <Column gap="sm">
        {themes.map((unit) => (
          <UnitRow key={unit.id} unit={unit} />
        ))}
      </Column>

      <SectionHeader
        title={t('learn.chart.title')}
        detail={t('learn.chart.detail', { total: SOUND_GUIDES.length })}
      />
      <SoundChart />
    </Screen>
  );
}
