import { meanBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { CompletionScreen, type CompletionStat } from '../../components/CompletionScreen';
import { Button, Card } from '../../components/ui';
import { WeekDots } from '../../components/WeekDots';
import { getUnit, UNITS } from '../../content/units';
import type { PracticeContext } from '../../domain/practice';
import { getDisplayedStreak } from '../../domain/streak';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import type { SessionAttempt } from './usePracticeSession';

const COMPLETION_ARTWORK = {
  practice: 'celebration',
  challenge: 'streak',
  plan: 'plan',
  unit: 'medal',
  courseDay: 'medal',
  course: 'trophy',
} as const;

function getCompletionKind(
  context: PracticeContext,
  attempts: SessionAttempt[],
): keyof typeof COMPLETION_ARTWORK {
  if (attempts.some(({ outcome }) => outcome?.isChallengeCompleted)) return 'challenge';
  if (context.kind === 'plan' && attempts.some(({ outcome }) => outcome?.isPlanStepCompleted))
    return 'plan';
  if (context.kind !== 'unit' || !attempts.some(({ outcome }) => outcome?.isUnitCompleted))
    return 'practice';

  const unit = getUnit(context.unitId);
  if (unit.kind !== 'courseDay') return 'unit';
  return unit === UNITS.findLast(({ kind }) => kind === 'courseDay') ? 'course' : 'courseDay';
}

interface SessionCompleteViewProps {
  context: PracticeContext;
  attempts: SessionAttempt[];
  onClose: () => void;
}

export function SessionCompleteView({
  context,
  attempts,
  onClose,
}: SessionCompleteViewProps): ReactNode {
  const { t } = useTranslation();
  const streak = useProgress(({ progress, today }) => getDisplayedStreak(progress, today));
  const kind = getCompletionKind(context, attempts);
  const day = context.kind === 'unit' ? getUnit(context.unitId).order : 0;
  const meanTotal = Math.round(meanBy(attempts, ({ score }) => score.total));
  const xp = sumBy(attempts, ({ outcome }) =>
    outcome ? outcome.xp + outcome.challengeBonusXp : 0,
  );

  const stats: CompletionStat[] = [
    {
      icon: 'ribbon',
      color: 'success',
      value: `${meanTotal}`,
      label: t('practice.complete.averageScore'),
    },
    { icon: 'flash', color: 'reward', value: `+${xp}`, label: t('practice.complete.xp') },
    context.kind === 'challenge'
      ? { icon: 'flame', color: 'streak', value: `${streak}`, label: t('practice.complete.streak') }
      : {
          icon: 'mic',
          color: 'primary',
          value: `${attempts.length}`,
          label: t('practice.complete.checks'),
        },
  ];

  return (
    <CompletionScreen
      artwork={COMPLETION_ARTWORK[kind]}
      title={t(`practice.complete.${kind}.title`, { day })}
      body={t(`practice.complete.${kind}.body`)}
      stats={stats}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {context.kind === 'challenge' && (
        <Card>
          <WeekDots />
        </Card>
      )}
    </CompletionScreen>
  );
}
