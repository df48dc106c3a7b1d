import { type NameWord, splitWords, type WordKind } from './classifyWord';
import { COMMON_WORD_ENDING, PARTICLES } from './vocabulary';

/** The name in a phrase, which is text without commas or other separators. */
export type PhraseName = {
  words: NameWord[];
  /** How much the words look like a person's name: 0 for none, about 1 for a typical one. */
  score: number;
  /** Whether the name is the phrase's last words. */
  endsPhrase: boolean;
  /** Whether brackets end the name or directly follow it. */
  hasFinalBrackets: boolean;
  /** Whether ordinary words follow the name without a separator. */
  runsIntoText: boolean;
  /** Whether a capitalized word with stray characters follows, which may be the name's end. */
  precedesGarbledWord: boolean;
};

/** By the number of words, not counting particles, suffixes and nicknames. */
const SCORES_BY_WORD_COUNT = [0, 0.55, 1, 1, 0.85, 0.65, 0.45];
/** The score of a job title or heading. It is a name only if the page's arrangement says so. */
const UNLIKELY_NAME_SCORE = 0.1;

/** Factors of the score, by what surrounds the name. */
const TITLED_FACTOR = 1.2;
const AFTER_COMMON_WORD_FACTOR = 0.5;
const BEFORE_COMMON_WORD_FACTOR = 0.3;
const BEFORE_SENTENCE_FACTOR = 0.75;
const COMMON_ENDING_FACTOR = 0.55;
const LOWERCASE_NAME_SCORE = 0.3;
const MAX_LOWERCASE_WORD_COUNT = 3;

/** A period after fewer letters marks an abbreviation, as in "St.". */
const FINAL_PERIOD = /(\p{L}{4})\.$/u;
/** Starts like a name, and is not an email address. */
const GARBLED_WORD = /^\p{Lu}\p{Ll}[^@]*$/u;
const NAME_KINDS: WordKind[] = ['name', 'initial', 'particle', 'suffix', 'nickname'];
const NO_NAME: PhraseName = {
  words: [],
  score: 0,
  endsPhrase: false,
  hasFinalBrackets: false,
  runsIntoText: false,
  precedesGarbledWord: false,
};

export function isCapitals(text: string): boolean {
  return text === text.toUpperCase() && /\p{Lu}.*\p{Lu}/u.test(text);
}

/** Counts given names, family names and initials. An ideographic word is a whole name. */
export function countNameWords(words: NameWord[]): number {
  const countedWords = words.filter(
    ({ kind, key }, index) =>
      kind === 'initial' || (kind === 'name' && !(PARTICLES.has(key) && index < words.length - 1)),
  );
  const hasIdeographs = words.some(({ text }) => /[\u2e80-\ud7af]{2}/.test(text));
  const minCount = hasIdeographs || words.filter(({ kind }) => kind === 'name').length > 1 ? 2 : 0;
  return Math.max(countedWords.length, minCount);
}

/** Returns how many of `words`, which can all be name words, come before the end of the name. */
function findNameLength(words: NameWord[], startsSentence: boolean): number {
  const periodIndex = words.findIndex(
    ({ text, kind }) => kind === 'name' && FINAL_PERIOD.test(text),
  );
  if (periodIndex > 0) return periodIndex + 1;

  // "ADA OKAFOR (Hamlet) Broadway credits include": the name ends with its capitals.
  const capitalsLength = words.findIndex(
    ({ text, kind }) => kind !== 'initial' && !isCapitals(text),
  );
  const bracketIndex = words.findIndex(({ text }) => text.startsWith('('));
  const nextText = words[capitalsLength + 1]?.text ?? '';
  const endsAtBracket = capitalsLength === bracketIndex && !isCapitals(nextText);
  if (capitalsLength > 1 && (startsSentence || (endsAtBracket && nextText !== '')))
    return capitalsLength;
  return startsSentence && bracketIndex > 1 ? bracketIndex : words.length;
}

/** Returns the words from `start` that are one name. */
function takeNameWords(words: NameWord[], start: number): NameWord[] {
  const length = words.slice(start).findIndex(({ kind }) => !NAME_KINDS.includes(kind));
  const runWords = words.slice(start, length < 0 ? undefined : start + length);
  const startsSentence = length >= 0 && words[start + length]?.kind === 'lowercase';
  const nameWords = runWords.slice(0, findNameLength(runWords, startsSentence));
  // At the end of a line, a particle leads to the next line. Elsewhere it is an ordinary word.
  while (length >= 0 && nameWords.at(-1)?.kind === 'particle') nameWords.pop();
  return nameWords.map((word) =>
    word.kind === 'name' ? { ...word, text: word.text.replace(FINAL_PERIOD, '$1') } : word,
  );
}

function getContextFactor(before: NameWord[], name: NameWord[], after: NameWord[]): number {
  const isFullName = countNameWords(name) > 1;
  const nextKind = after[0]?.kind;
  if (after[0]?.text === '&' || nextKind === 'common' || nextKind === 'honorific') {
    return isFullName ? BEFORE_COMMON_WORD_FACTOR : 0;
  }
  if (before.at(-1)?.kind === 'honorific' || nextKind === 'degree') return TITLED_FACTOR;
  if (before.some(({ kind, text }) => kind === 'lowercase' && text.length > 1)) return 0;
  if (before.some(({ kind }) => kind === 'common'))
    return isFullName ? AFTER_COMMON_WORD_FACTOR : 0;
  if (nextKind !== 'lowercase') return 1;
  const isMarked = isFullName || name.every(({ text }) => isCapitals(text));
  return isMarked ? BEFORE_SENTENCE_FACTOR : 0;
}

function scoreNameWords(words: NameWord[]): number {
  if (!words.some(({ kind }) => kind === 'name')) return 0;
  const score = SCORES_BY_WORD_COUNT[countNameWords(words)] ?? UNLIKELY_NAME_SCORE;
  const hasCommonEnding = words.some(({ key }) => COMMON_WORD_ENDING.test(key));
  return hasCommonEnding ? score * COMMON_ENDING_FACTOR : score;
}

/** A phrase without a recognizable name is still a name if it has only letters, at a low score. */
function readAsUnlikelyName(words: NameWord[]): PhraseName {
  const isShort = words.length > 0 && words.length <= MAX_LOWERCASE_WORD_COUNT;
  if (!isShort || words.some(({ kind }) => kind === 'other')) return NO_NAME;
  const isLowercaseName =
    words.length > 1 && words.every(({ kind }) => kind === 'lowercase' || kind === 'particle');
  const score = isLowercaseName ? LOWERCASE_NAME_SCORE : UNLIKELY_NAME_SCORE;
  return { ...NO_NAME, words, score, endsPhrase: true };
}

export function findNameInPhrase(phrase: string): PhraseName {
  const words = splitWords(phrase);
  const start = words.findIndex(({ kind }) => NAME_KINDS.includes(kind) && kind !== 'nickname');
  if (start < 0) return readAsUnlikelyName(words);

  const nameWords = takeNameWords(words, start);
  const end = start + nameWords.length;
  const before = words.slice(0, start);
  // "Ms. Rivera" keeps its honorific, because that is what the person is called.
  const isFormalName = before.at(-1)?.kind === 'honorific' && countNameWords(nameWords) === 1;
  const score =
    (isFormalName ? 1 : scoreNameWords(nameWords)) *
    getContextFactor(before, nameWords, words.slice(end));
  if (score < UNLIKELY_NAME_SCORE) return readAsUnlikelyName(words);
  return {
    words: isFormalName ? [...before.slice(-1), ...nameWords] : nameWords,
    score,
    endsPhrase: end === words.length,
    runsIntoText: words[end]?.kind === 'lowercase' || words[end]?.kind === 'common',
    precedesGarbledWord: words[end]?.kind === 'other' && GARBLED_WORD.test(words[end].text),
    hasFinalBrackets: words.slice(end - 1, end + 1).some(({ text }) => text.startsWith('(')),
  };
}
