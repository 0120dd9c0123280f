export { analyzeText } from './analyzeText';
export { getIpa } from './ipa';
export {
  composeSyllable,
  decomposeSyllable,
  FINALS,
  INITIALS,
  isHangulSyllable,
  MEDIALS,
  SILENT_INITIAL,
} from './jamo';
export { normalizeText } from './normalizeText';
export { getPatternTags, PATTERN_JAMO } from './patternTags';
export { getPronunciation } from './pronounce';
export { romanizeText } from './romanizeText';
export { splitText } from './splitText';
export * from './types';
