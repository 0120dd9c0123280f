/** One row of the table that `npm run evaluate` or `npm run benchmark` prints. */
export interface Measurement {
  name: string;
  /** The measured figure with its unit and sample count, such as `97.5% of 425`. */
  value: string;
  target?: { description: string; isMet: boolean };
}

export type MeasurementSuite = (dataDirectory: string) => Promise<Measurement[]> | Measurement[];

function formatMeasurement({ name, value, target }: Measurement): string {
  const verdict = target
    ? ` (target ${target.description}: ${target.isMet ? 'met' : 'MISSED'})`
    : '';
  return `  ${name}: ${value}${verdict}`;
}

/** Command line: `<data directory> [suite name...]`. Without a name, every suite runs. */
export async function runSuites(suites: Record<string, MeasurementSuite>): Promise<void> {
  const [dataDirectory, ...selectedNames] = process.argv.slice(2);
  const suiteNames = Object.keys(suites);
  if (!dataDirectory || selectedNames.some((name) => !suiteNames.includes(name))) {
    throw new Error(`Expected arguments: <data directory> [${suiteNames.join(' | ')}]...`);
  }
  for (const name of selectedNames.length > 0 ? selectedNames : suiteNames) {
    const measurements = await suites[name](dataDirectory);
    console.log([name, ...measurements.map(formatMeasurement)].join('\n'));
  }
}
