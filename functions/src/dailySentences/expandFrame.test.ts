import { expandFrame } from './expandFrame';

const createPhrase = (text, en = '') => ({ text, translations: { en } });

describe('expandFrame', () => {
  it.each([
    ['을/를', '김밥', '김밥을'],
    ['을/를', '커피', '커피를'],
    ['이/가', '가방', '가방이'],
    ['은/는', '친구', '친구는'],
    ['와/과', '형', '형과'],
    ['와/과', '누나', '누나와'],
    ['으로/로', '부산', '부산으로'],
    ['으로/로', '서울', '서울로'],
    ['이에요/예요', '수영', '수영이에요'],
    ['이에요/예요', '요리', '요리예요'],
  ])('attaches %s to %s as %s', (particle, word, expected) => {
    const frame = createPhrase(`{noun:${particle}}`);
    expect(expandFrame(frame, { noun: [createPhrase(word)] })[0].text).toBe(expected);
  });

  it('returns every combination of two slots', () => {
    const sentences = expandFrame(createPhrase('{day} {dish} 먹어요.'), {
      day: [createPhrase('오늘'), createPhrase('내일')],
      dish: [createPhrase('밥'), createPhrase('빵')],
    });
    expect(sentences.map(({ text }) => text)).toEqual([
      '오늘 밥 먹어요.',
      '오늘 빵 먹어요.',
      '내일 밥 먹어요.',
      '내일 빵 먹어요.',
    ]);
  });

  it('capitalizes a translation that starts with a slot', () => {
    const [sentence] = expandFrame(createPhrase('{person:이/가} 와요.', '{person} is coming.'), {
      person: [createPhrase('친구', 'my friend')],
    });
    expect(sentence.translations.en).toBe('My friend is coming.');
  });

  it('rejects an unknown slot type', () => {
    expect(() => expandFrame(createPhrase('{animal} 봐요.'), {})).toThrow('"animal"');
  });
});
