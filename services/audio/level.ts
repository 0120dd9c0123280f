import { clamp } from 'es-toolkit';

/** The dBFS values that empty and fill the level meter. Speech peaks lie above its average. */
const METERING_RANGES = {
  average: { minDecibels: -55, maxDecibels: -15 },
  peak: { minDecibels: -45, maxDecibels: -5 },
};

export function convertDecibelsToLevel(
  decibels: number,
  metering: keyof typeof METERING_RANGES,
): number {
  const { minDecibels, maxDecibels } = METERING_RANGES[metering];
  return clamp((decibels - minDecibels) / (maxDecibels - minDecibels), 0, 1);
}
