import type { CompletionStat } from '../../../components/CompletionScreen';
import type { RoundSummary } from '../../../domain/games/summary';
import type { Translator } from '../../../locales/translator';
import { formatDuration } from '../twister/formatDuration';

export function listResultStats(
  { result, longestCombo }: RoundSummary,
  xp: number,
  translator: Translator,
): CompletionStat[] {
  const { t, formatNumber } = translator;
  const xpStat: CompletionStat = {
    icon: 'flash',
    color: 'reward',
    value: `+${xp}`,
    label: t('games.results.xp'),
  };
  if (result.game === 'twister') {
    const duration = formatDuration(result.durationMs, translator);
    return [
      { icon: 'pulse', color: 'success', value: `${result.fluency}`, label: t('result.fluency') },
      xpStat,
      { icon: 'stopwatch', color: 'primary', value: duration, label: t('games.results.time') },
    ];
  }
  const score = formatNumber(result.score);
  return [
    { icon: 'ribbon', color: 'success', value: score, label: t('games.results.score') },
    xpStat,
    result.game === 'speed'
      ? {
          icon: 'train',
          color: 'primary',
          value: `${result.passedCount}`,
          label: t('games.results.words'),
        }
      : {
          icon: 'flame',
          color: 'streak',
          value: `${longestCombo}`,
          label: t('games.results.combo'),
        },
  ];
}
