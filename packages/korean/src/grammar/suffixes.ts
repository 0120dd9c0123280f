const FIRST_PARTICLE =
  '들|의|에게|에서|에|부터|보다|조차|밖에|대로|같이|으로[서써]?|이나마?|이랑|이든지?';
/** Particles that no other particle follows, and the few sequences that start with 과. */
const LAST_PARTICLE = '이|은|을|엔|도|아|과[는도의]?';
const ANY_PARTICLE = `${FIRST_PARTICLE}|${LAST_PARTICLE}|가|는|를|와|로[서써]?|만큼|만|까지|처럼|마다|마저|한테서?|께서?|랑|나|라도|뿐|씩|쯤|야|요`;
/** The start of a form of the copula 이다. */
const COPULA =
  '이[다고며면지죠네니냐라란랍로야어었에예든던래세시신셨십자기긴]|이[군잖겠]|이거[나든]|이구[나요]|입니|인[데가지]|일[까지]|[인일임]$';
const CONTRACTED_COPULA = '예요|였|여서|라[고는면서]|다$|죠$';
/** The start of a suffix that turns a noun into a verb or an adjective. */
const VERBALIZER =
  '[하해했되돼됐]|[합됩]니|[한할된될](?:$|[다게까지수데가])|시[키켜켰킨킬]|스[럽러]';

const CONSONANT_ENDING = [
  '다(?:가는?|고|는|면서?|니까?|네|지만?|며|던|시피|간)?|답니[다까]',
  '고(?:서|는|도|자|만|야)?|곤|구나|구|군|게(?:끔|도|는|만)?|거(?:나|든|라)',
  '기(?:가|는|도|를|에는?|로|만|보다는?|엔|까지)?|긴|길래?',
  '지(?:만|는|도|가|를)?|[진질죠]|자(?:마자|고|면|니|는)?|잖아|잖니',
  '던(?:데|가|지)?|더(?:라도?|라고|라면|니|군)|든(?:지|가)?|도록|듯이?|습니[다까]|소|세|십시오',
].join('|');
/** Consonant endings that another ending or an auxiliary verb follows without a space. */
const OPEN_ENDING = '겠|지[않못마말]|고[있싶]';
/** The first syllable of an auxiliary verb after -아 or -어. */
const AUXILIARY = '[주준줄줘줬보본볼봐봤있버지진질져졌가간갈갔오온올와왔놓드내낸낼냈하한해했]';
const VOWEL_ENDING = `[아어여](?:$|[요서도야라]|${AUXILIARY})|[았었였]|으[니며면려러세셔셨시신실십므나라리]|[은을](?:$|[데지가까게래수])|음(?:$|[은을이에으])`;
const NASAL_ENDING = '는(?:$|[데지가다])|[네니냐]요?$';

const PARTICLE_CHAIN = `(?:${ANY_PARTICLE}){0,3}(?:$|${COPULA}|${CONTRACTED_COPULA})`;
const ENDING = `(?:${CONSONANT_ENDING})요?$|${OPEN_ENDING}`;

const PARTICLES_PATTERN = new RegExp(
  `^(?:[에을으]|(?:${FIRST_PARTICLE})${PARTICLE_CHAIN}|(?:${LAST_PARTICLE})요?$|${COPULA})`,
);
const CONSONANT_ENDING_PATTERN = new RegExp(`^(?:${ENDING})`);
const VOWEL_ENDING_PATTERN = new RegExp(`^(?:${VOWEL_ENDING})`);
const SUFFIX_PATTERN = new RegExp(
  `^(?:${PARTICLE_CHAIN}|${VERBALIZER}|${ENDING}|${VOWEL_ENDING}|${NASAL_ENDING})`,
);

/** Whether `text` consists of particles or the copula that can follow a noun ending in `final`. */
export function isParticleSequence(text: string, final: string): boolean {
  if (final === '' && text[0] === '과') return false;
  return (final === '' && /^가요?$/.test(text)) || PARTICLES_PATTERN.test(text);
}

/** Whether `text` is a verb ending that starts with ㄱ, ㄷ, ㅅ or ㅈ. */
export function isConsonantEnding(text: string): boolean {
  return CONSONANT_ENDING_PATTERN.test(text);
}

/** Whether `text` is a verb ending that starts with a vowel. */
export function isVowelEnding(text: string): boolean {
  return VOWEL_ENDING_PATTERN.test(text);
}

/** Whether `text` is empty or only inflects the word before it. */
export function isInflection(text: string): boolean {
  return text === '' || SUFFIX_PATTERN.test(text);
}
