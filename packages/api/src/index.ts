export * from './account';
export * from './common';
export * from './dailySentences';
export * from './limits';
export * from './scoreAttempt';
export * from './speak';
