export { analyzeText } from './analyzeText';
export { getIpa } from './ipa';
export {
  composeSyllable,
  decomposeSyllable,
  FINALS,
  INITIALS,
  isHangulSyllable,
  MEDIALS,
} from './jamo';
export { normalizeText } from './normalizeText';
export { getPatternTags } from './patternTags';
export { getPronunciation } from './pronounce';
export { romanizeText } from './romanizeText';
export { splitText } from './splitText';
export * from './types';
