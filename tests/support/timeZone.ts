import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of `process.env`, and only the original changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Call `resetTimeZone` in `afterEach`. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

export function resetTimeZone(): void {
  setTimeZone(originalTimeZone);
}
