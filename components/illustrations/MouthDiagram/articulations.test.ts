import { SOUND_GUIDES } from '../../../content/sounds';
import { getArticulation } from './articulations';

function selectJamo(predicate) {
  return SOUND_GUIDES.filter(({ jamo, position }) => predicate(getArticulation(jamo, position)))
    .map(({ jamo }) => jamo)
    .join('');
}

function getTonguePeak(jamo) {
  const [[x, y]] = [...getArticulation(jamo, 'medial').tongue].sort((a, b) => a[1] - b[1]);
  return { x, y };
}

describe('getArticulation', () => {
  it('tightens the throat only for tense consonants', () => {
    expect(selectJamo(({ isTense }) => isTense)).toBe('ㄲㄸㅃㅆㅉ');
  });

  it('gives a strong puff only to aspirated consonants', () => {
    expect(selectJamo(({ airflow }) => airflow === 'strongPuff')).toBe('ㅊㅋㅌㅍ');
  });

  it('sends air through the nose only for initial and final nasals', () => {
    expect(selectJamo(({ airflow }) => airflow === 'nasal')).toBe('ㄴㅁㄴㅁㅇ');
  });

  it('closes the lips only for initial and final bilabials', () => {
    expect(selectJamo(({ lipOpening }) => lipOpening === 0)).toBe('ㅁㅂㅃㅍㅁㅂ');
  });

  it('rounds the lips only for vowels that end in ㅗ or ㅜ', () => {
    expect(selectJamo(({ lipRounding }) => lipRounding > 0.5)).toBe('ㅗㅛㅜㅠ');
  });

  it('gives an onglide only to diphthongs', () => {
    expect(selectJamo(({ onglide }) => onglide)).toBe('ㅑㅒㅕㅖㅘㅙㅚㅛㅝㅞㅟㅠㅢ');
  });

  it.each([...'ㄱㄷㅂ'])('releases no air for final %s', (jamo) => {
    expect(getArticulation(jamo, 'final').airflow).toBeUndefined();
  });

  it.each([
    ['ㅣ', 'ㅔ'],
    ['ㅔ', 'ㅏ'],
    ['ㅜ', 'ㅗ'],
    ['ㅗ', 'ㅓ'],
    ['ㅓ', 'ㅏ'],
  ])('raises the tongue higher for %s than for %s', (higher, lower) => {
    expect(getTonguePeak(higher).y).toBeLessThan(getTonguePeak(lower).y);
  });

  it.each([
    ['ㅣ', 'ㅡ'],
    ['ㅡ', 'ㅜ'],
    ['ㅔ', 'ㅓ'],
  ])('holds the tongue further forward for %s than for %s', (front, back) => {
    expect(getTonguePeak(front).x).toBeLessThan(getTonguePeak(back).x);
  });

  it('rejects a jamo that is never spoken at the position', () => {
    expect(() => getArticulation('ㅅ', 'final')).toThrow('jamo "ㅅ" at position "final"');
  });
});
