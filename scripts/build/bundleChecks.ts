const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;

export interface Bundle {
  name: string;
  byteCount: number;
  /** Relative to the repository root. Metro's paths start with a slash. */
  modulePaths: string[];
}

export function formatSize(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** `entryPoint` proves that `modulePaths` is in the format in which dev/ would be recognized. */
export function assertProductionModules({ name, modulePaths }: Bundle, entryPoint: string): void {
  const relativePaths = modulePaths.map((modulePath) => modulePath.replace(/^\//, ''));
  if (!relativePaths.includes(entryPoint)) {
    throw new Error(`The ${name} bundle does not list its entry point, ${entryPoint}.`);
  }

  const devPaths = relativePaths.filter((relativePath) => relativePath.startsWith('dev/'));
  if (devPaths.length > 0) {
    throw new Error(`The ${name} bundle contains development modules: ${devPaths.join(', ')}`);
  }
}

export function assertBytecodeSize({ name, byteCount }: Bundle): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${name} bytecode is ${formatSize(byteCount)}; expected at most ${formatSize(MAX_BYTECODE_BYTES)}.`,
    );
  }
}
