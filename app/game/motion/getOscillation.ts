/** Returns a sine wave from -1 to 1 with one period for each unit of `phase`. */
export function getOscillation(phase: number): number {
  'worklet';
  return Math.sin(2 * Math.PI * phase);
}
