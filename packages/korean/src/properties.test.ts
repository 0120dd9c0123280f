import * as fc from 'fast-check';

import {
  analyzeText,
  composeSyllable,
  decomposeSyllable,
  FINALS,
  getPronunciation,
  normalizeText,
  romanizeText,
  splitText,
} from './index';

const syllableArbitrary = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map((code) => String.fromCharCode(code));
const codeUnitArbitrary = fc
  .integer({ min: 0, max: 0xffff })
  .map((code) => String.fromCharCode(code));
const textArbitrary = fc.string({
  unit: fc.oneof(
    syllableArbitrary,
    codeUnitArbitrary,
    fc.constantFrom(...'이을의요하히고지수할는라역개시 '),
    fc.constantFrom(...'0123456789.,:-%~ \n😀'),
  ),
  maxLength: 120,
  size: 'max',
});

function assertForAnyText(predicate) {
  fc.assert(fc.property(textArbitrary, predicate), { seed: 1, numRuns: 300 });
}

test('decomposing and composing a syllable restores it', () => {
  const property = fc.property(
    syllableArbitrary,
    (syllable) => composeSyllable(decomposeSyllable(syllable)) === syllable,
  );
  fc.assert(property, { seed: 1 });
});

test('getPronunciation and analyzeText agree', () => {
  assertForAnyText((text) => analyzeText(text).pronunciation === getPronunciation(text));
});

test('every spoken final is one of the seven, in variants too', () => {
  assertForAnyText((text) => {
    const { syllables, variants } = analyzeText(text);
    return [...syllables, ...variants]
      .flatMap(({ spoken }) => [...spoken].map(decomposeSyllable))
      .every(({ final }) => final === '' || FINALS.includes(final));
  });
});

test('every phoneme has an IPA symbol', () => {
  assertForAnyText((text) => analyzeText(text).phonemes.every(({ ipa }) => ipa !== ''));
});

test('decomposed text is pronounced like composed text', () => {
  assertForAnyText((text) => getPronunciation(text.normalize('NFD')) === getPronunciation(text));
});

test('romanized text has no syllable or digit', () => {
  assertForAnyText((text) => !/[가-힣\d]/.test(romanizeText(text)));
});

test('every part of a split has 1 to 30 syllables', () => {
  assertForAnyText((text) =>
    splitText(text)
      .map((part) => analyzeText(part).syllables.length)
      .every((count) => count >= 1 && count <= 30),
  );
});

test('a split loses nothing but spaces', () => {
  assertForAnyText((suffix) => {
    const text = `가${suffix}`;
    return splitText(text).join('').replaceAll(' ', '') === normalizeText(text).replaceAll(' ', '');
  });
});
