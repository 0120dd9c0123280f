import { analyzeText } from '../index';

/** Maps each accepted pronunciation of `text` with at most one variant to the variant's kind. */
function listAcceptedForms(text) {
  const { syllables, variants } = analyzeText(text);
  const preferred = syllables.map(({ spoken }) => spoken).join('');
  const forms = variants.map(({ startSyllableIndex, spoken, kind }) => [
    preferred.slice(0, startSyllableIndex) +
      spoken +
      preferred.slice(startSyllableIndex + spoken.length),
    kind,
  ]);
  return Object.fromEntries([[preferred, 'preferred'], ...forms]);
}

describe.each([
  [
    'standard',
    '회사>훼사, 시계>시게, 주의>주이, 우리의>우리에, 되어>되여, 아니오>아니요, 맛있다>마딛따, 김밥>김빱, 효과>효꽈, 햇살>핻쌀, 야금야금>야그먀금, 신고>신고, 잠자리>잠짜리, 대가>대가, 그럼요>그러묘',
  ],
  [
    'native',
    '개>게, 얘기>예기, 왜>웨, 외국>왜국, 시계>시개, 전화>저놔, 영화>영와, 신문>심문, 감기>강기, 옷감>옥깜, 걷습니다>거씀니다, 학교>하꾜, 실례>실레, 하죠>하조, 가져>가져, 밥 먹어요>밥머거요, 오늘 아침>오느라침, 할 수>할수, 버스>버쓰, 제 거>제꺼, 056>공오륙, 다음 주에>다음쭈에, 그날 밤>그날빰, 볶음밥>보끔빱, 가로수길>가로수낄, 서울특별시>서울특뼐씨, 밤새>밤새, 신라면>신나면, 저녁 약속>저녀갹쏙, 옆 약국>여뱍꾹',
  ],
  ['preferred', '저녁 약속>저녕냑쏙, 옆 약국>염냑꾹, 밤새>밤쌔, 허가과>허가꽈'],
  ['casual', '의사>으사, 뭐>머, 하고>하구'],
])('%s variants', (kind, cases) => {
  test.each(cases.split(', ').map((pair) => pair.split('>')))(
    'accepts %s as [%s]',
    (text, form) => {
      expect(listAcceptedForms(text)[form]).toBe(kind);
    },
  );
});

test.each([
  ['발음연습', '바름년습', '바르면습'],
  ['테헤란로', '테헤란노', '테헤랄로'],
  ['여름방학', '여름방학', '여름빵학'],
  ['커피값', '커피갑', '커피깝'],
  ['연구성과', '연구성과', '연구성꽈'],
])('accepts the unlisted compound %s as [%s] and [%s]', (text, ...forms) => {
  expect(Object.keys(listAcceptedForms(text))).toEqual(expect.arrayContaining(forms));
});

test.each([
  ['합니다', '합니다'],
  ['같이', '가티'],
  ['감기', '간기'],
  ['감기', '감끼'],
  ['하나', '아나'],
  ['네, 하나', '네아나'],
  ['의사', '이사'],
  ['회의', '회에'],
  ['예약', '에약'],
  ['최고', '최구'],
  ['다음 주제', '다음쭈제'],
  ['책을 사요', '채글싸요'],
  ['여권', '여권'],
  ['여권사진', '여권사진'],
  ['물고기', '물고기'],
  ['열대물고기', '열때물고기'],
  ['발음', '발름'],
  ['연락', '연낙'],
  ['전화연락', '전화연낙'],
  ['가정법', '가정법'],
  ['가정법원', '가정뻐붠'],
  ['어린이날도', '어린니날도'],
  ['생산량', '생살량'],
  ['말해줄', '말해쭐'],
])('does not accept %s as [%s]', (text, form) => {
  expect(listAcceptedForms(text)).not.toHaveProperty(form);
});
