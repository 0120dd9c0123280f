import { getPronunciation } from './index';

/** Parses `text>expected` pairs separated by commas. */
function parseCases(cases) {
  return cases.split(', ').map((pair) => pair.split('>'));
}

describe.each([
  ['article 5, simplified vowels', '가져>가저, 다쳐>다처, 희망>히망, 무늬>무니, 협의>혀븨'],
  ['article 9, neutralization', '옷>옫, 부엌>부억, 앞>압, 닦다>닥따, 있다>읻따'],
  ['article 10, clusters', '값>갑, 여덟>여덜, 밟다>밥따, 밟는>밤는, 넓죽하다>넙쭈카다'],
  ['article 11, clusters', '닭>닥, 삶>삼, 읽다>익따, 읽고>일꼬, 닭과>닥꽈, 닭고기>닥꼬기'],
  [
    'article 12, ㅎ',
    '좋다>조타, 많이>마니, 좋습니다>조씀니다, 놓는>논는, 축하>추카, 앉히다>안치다, 밟혀>발펴, 따뜻해요>따뜨태요',
  ],
  ['articles 13 and 14, liaison', '한국어>한구거, 옷이>오시, 닭을>달글, 없어요>업써요, 젖어>저저'],
  ['article 15, liaison before a content morpheme', '겉옷>거돋, 맛없어요>마덥써요, 첫인상>처딘상'],
  ['article 16, letter names', '디귿이>디그시, 키읔을>키으글, 히읗에>히으세'],
  ['article 17, palatalization', '같이>가치, 굳이>구지, 닫혀>다처, 맏형>마텽, 끝인사>끄딘사'],
  ['article 18, nasalization', '감사합니다>감사함니다, 국물>궁물, 있는>인는'],
  ['article 19, ㄹ after a consonant', '음료수>음뇨수, 정리>정니, 협력>혐녁'],
  ['article 20, ㄴ beside ㄹ', '연락>열락, 설날>설랄, 뚫는>뚤른, 생산량>생산냥'],
  ['article 23, tensification after a stop', '학교>학꾜, 꽃다발>꼳따발'],
  [
    'articles 24 and 25, stems',
    '신다>신따, 앉고>안꼬, 젊지>점찌, 짧게>짤께, 남기는>남기는, 여덟도>여덜도',
  ],
  ['article 26, Sino-Korean ㄹ', '갈색>갈쌕, 결정했어요>결쩡해써요, 결과>결과, 월드컵>월드컵'],
  [
    'article 27, -(으)ㄹ',
    '할 수>할 쑤, 갈 거예요>갈 꺼예요, 할게요>할께요, 만날 사람>만날 싸람, 들을 거예요>드를 꺼예요, 학생일 거예요>학쌩일 꺼예요, 할수있어>할쑤이써',
  ],
  [
    'words in ㄹ that are not modifiers',
    '물을 좀>무를 좀, 잘 자요>잘 자요, 내일 봐요>내일 봐요, 전화를 겁니다>전화를 검니다, 알지>알지, 잘지내>잘지내',
  ],
  ['article 28, compounds', '물고기를>물꼬기를, 발가락도>발까락또, 여권>여꿘, 불고기>불고기'],
  [
    'article 29, inserted ㄴ',
    '담요>담뇨, 지하철역이>지하철려기, 강남역>강남녁, 무슨일이야>무슨니리야, 목요일>모교일, 높여>노펴',
  ],
  ['article 30, linking ㅅ', '햇살>해쌀, 콧날>콘날, 나뭇잎>나문닙, 웃겨>욷껴'],
  [
    'changes across a space',
    '못 해요>모 태요, 몇 명>면 명, 옷 한 벌>오 탄 벌, 몇 월>며 둴, 무슨 일>무슨 닐, 한국 요리>한궁 뇨리',
  ],
  ['ㅅ that belongs to the first noun', '맛집>맏찝, 맛집을>맏찌블, 치맛자락>치마짜락'],
  [
    'compounds typed without their linking ㅅ',
    '순대국>순대꾹, 공기밥>공기빱, 어제밤에>어제빠메, 바다가>바다가',
  ],
  [
    '못 typed without its space',
    '못잊어>몬니저, 널못잊어>널몬니저, 못와>모돠, 못있어>모디써, 못을>모슬, 잘못이야>잘모시야',
  ],
  [
    '-ㄹ게 on a stem in ㄹ',
    '내가 살게>내가 살께, 전화 걸게!>전화 걸께!, 살게 됐어요>살게 돼써요, 길게>길게, 덜 달게>덜 달게',
  ],
  ['words that stay separate', '저는 라면>저는 라면, 오늘 아침>오늘 아침, 밥. 먹어>밥. 머거'],
  [
    'morphemes in unlisted words',
    '무료시식권>무료시식꿘, 김치보관법>김치보관뻡, 스마트폰의존증>스마트포늬존쯩',
  ],
  [
    'unlisted compounds of listed nouns',
    '가정법원>가정버붠, 가정법원에서>가정버붜네서, 서울지역>서울지역, 발음연습>바름년습, 열대물고기>열때물꼬기',
  ],
  ['inflected nouns that look like compounds', '사회성과>사회썽과, 가정법이다>가정뻐비다'],
  [
    'inflected forms that contain a rare word',
    '침대가>침대가, 사람과>사람과, 물도>물도, 학생입니다>학쌩임니다, 생일>생일',
  ],
  [
    'numbers',
    '16>심뉵, 70>칠씹, 11>시빌, 3.5>삼쩌모, 26살>스물려섣쌀, 8시>여덜씨, 3권>세권, 1일>이릴',
  ],
])('%s', (_topic, cases) => {
  test.each(parseCases(cases))('%s is pronounced %s', (text, expected) => {
    expect(getPronunciation(text)).toBe(expected);
  });
});

test.each(['', '...', 'hello', 'ㅋㅋ', '韓國', '👩‍👩‍👧'])('keeps the unscored text "%s"', (text) => {
  expect(getPronunciation(text)).toBe(text);
});
