import { round } from 'es-toolkit';

import type { Translator } from '../../../locales/translator';

export function formatDuration(durationMs: number, { t, formatNumber }: Translator): string {
  return t('games.seconds', { seconds: formatNumber(round(durationMs / 1000, 1)) });
}
