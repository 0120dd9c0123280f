import { analyzeText } from './index';

test('returns no word for blank text', () => {
  expect(analyzeText(' ')).toMatchObject({ words: [], syllables: [], phonemes: [] });
});

test('maps digits and unscored text to the segments of their word', () => {
  expect(analyzeText('밥 CD3장!').words[1]).toEqual({
    text: 'CD3장!',
    reading: 'CD세장!',
    segments: [
      { kind: 'unscored', text: 'CD' },
      { kind: 'syllable', syllableIndex: 1 },
      { kind: 'syllable', syllableIndex: 2 },
      { kind: 'unscored', text: '!' },
    ],
  });
});

test('assigns a linked final to the syllable in which it is spoken', () => {
  expect(analyzeText('옷이').phonemes).toMatchObject([
    { jamo: 'ㅗ', position: 'medial', syllableIndex: 0 },
    { jamo: 'ㅅ', position: 'initial', syllableIndex: 1 },
    { jamo: 'ㅣ', position: 'medial', syllableIndex: 1 },
  ]);
});

test('tags the spoken form', () => {
  const tags = analyzeText('열쇠').phonemes.map(({ patternTags }) => patternTags);
  expect(tags).toEqual([['glide'], ['final', 'rl'], ['tense'], ['complexVowel']]);
});

test.each([
  ['고기', 'koɡi'],
  ['밥', 'pap̚'],
  ['다리', 'taɾi'],
  ['빨리', 'p͈alli'],
  ['사시', 'saɕi'],
  ['가, 가', 'kaka'],
])('transcribes %s as [%s]', (text, expected) => {
  expect(
    analyzeText(text)
      .phonemes.map(({ ipa }) => ipa)
      .join(''),
  ).toBe(expected);
});

test.each([
  ['닭을', 'liaison', [0, 1], 'ㄱ', 'ㄱ', ''],
  ['옷', 'neutralization', [0], 'ㅅ', 'ㄷ', ''],
  ['값', 'clusterSimplification', [0], 'ㅄ', 'ㅂ', ''],
  ['좋다', 'aspiration', [0, 1], 'ㄷ', 'ㅌ', 'ㅎ'],
  ['좋아', 'hDeletion', [0], 'ㅎ', '', ''],
  ['같이', 'palatalization', [0, 1], 'ㅌ', 'ㅊ', 'ㅣ'],
  ['합니다', 'nasalization', [0], 'ㅂ', 'ㅁ', 'ㄴ'],
  ['정리', 'liquidNasalization', [1], 'ㄹ', 'ㄴ', 'ㅇ'],
  ['연락', 'lateralization', [0], 'ㄴ', 'ㄹ', 'ㄹ'],
  ['학교', 'tensification', [1], 'ㄱ', 'ㄲ', 'ㄱ'],
  ['신다', 'stemTensification', [1], 'ㄷ', 'ㄸ', 'ㄴ'],
  ['할 수', 'modifierTensification', [1], 'ㅅ', 'ㅆ', 'ㄹ'],
  ['여권', 'lexicalTensification', [1], 'ㄱ', 'ㄲ', ''],
  ['담요', 'nInsertion', [1], '', 'ㄴ', 'ㅛ'],
  ['냇가', 'linkingS', [0, 1], 'ㄱ', 'ㄲ', 'ㅅ'],
  ['희망', 'vowelSimplification', [0], 'ㅢ', 'ㅣ', 'ㅎ'],
])('reports the rule in %s as %s', (text, id, syllableIndexes, fromJamo, toJamo, triggerJamo) => {
  expect(analyzeText(text).appliedRules).toEqual([
    { id, syllableIndexes, fromJamo, toJamo, triggerJamo },
  ]);
});

test('reports chained rules in the order in which they apply', () => {
  const ruleIds = analyzeText('디귿이').appliedRules.map(({ id }) => id);
  expect(ruleIds).toEqual(['letterName', 'liaison']);
});
