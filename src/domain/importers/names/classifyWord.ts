import { COMMON_WORDS, DEGREES, HONORIFICS, PARTICLES, SUFFIXES } from './vocabulary';
import { getWordKey } from '../text/embeddedText';

export type WordKind =
  | 'name'
  | 'initial'
  | 'particle'
  | 'suffix'
  | 'nickname'
  | 'honorific'
  | 'degree'
  | 'common'
  | 'lowercase'
  | 'other';

export type NameWord = { text: string; key: string; kind: WordKind };

/** A phrase in brackets or quotes, or else a run of characters up to a space or bracket. */
const WORD_PATTERN = /\([^()]*\)|["“„«][^"“”«»]*["”“»]|[^\s(]+|\(/g;
const ENCLOSED_PATTERN = /^[("“„«‘'](.+)[)"”“»’']$/;
const INITIALS_PATTERN = /^(?:\p{Lu}\.-?)+\p{Lu}?$|^\p{Lu}$/u;
const LETTERS_PATTERN = /^\p{L}[\p{L}\p{M}'’‘ʻ`.·・-]*$/u;
/** "al-Mansouri", "d'Arcy" and "deSouza" are names, although they start in lower case. */
const PREFIXED_NAME_PATTERN = /^\p{Ll}{1,3}[-'’]?\p{Lu}/u;
/** The rest of an academic title, as in "Dr. med.". */
const TITLE_ABBREVIATION_PATTERN = /^[\p{Ll}.]+\.$/u;
const MAX_NICKNAME_WORD_COUNT = 2;
/** A degree this short is also a name ("Ma", "Do") unless it has periods or two capitals. */
const MAX_AMBIGUOUS_DEGREE_LENGTH = 3;

function isDegree(text: string, key: string, isAmongCapitals: boolean): boolean {
  if (!DEGREES.has(key)) return false;
  if (key.length > MAX_AMBIGUOUS_DEGREE_LENGTH || text.includes('.')) return true;
  const isPronounceable = /[aeiou]/.test(key);
  return /\p{Lu}.*\p{Lu}/u.test(text) && !(isAmongCapitals && isPronounceable);
}

function isNickname(text: string): boolean {
  const words = splitWords(text);
  return (
    words.length <= MAX_NICKNAME_WORD_COUNT &&
    words.every(({ kind }) => kind === 'name' || kind === 'initial')
  );
}

function classifyWord(
  text: string,
  key: string,
  previousKind: WordKind | undefined,
  isAmongCapitals: boolean,
): WordKind {
  const enclosedText = ENCLOSED_PATTERN.exec(text)?.[1];
  if (enclosedText) return isNickname(enclosedText) ? 'nickname' : 'other';
  if (!LETTERS_PATTERN.test(text)) return 'other';
  if (previousKind && isDegree(text, key, isAmongCapitals)) return 'degree';
  if (previousKind === 'honorific' && TITLE_ABBREVIATION_PATTERN.test(text)) return 'honorific';
  if (INITIALS_PATTERN.test(text)) return 'initial';
  if (SUFFIXES.has(key)) return 'suffix';
  if (/^\p{Ll}/u.test(text) && !PREFIXED_NAME_PATTERN.test(text)) {
    return PARTICLES.has(key) ? 'particle' : 'lowercase';
  }
  const partKeys = text.includes('-') ? text.split('-').map(getWordKey) : [key];
  const canBeHonorific = previousKind !== 'name' || text.endsWith('.');
  if (canBeHonorific && partKeys.every((partKey) => HONORIFICS.has(partKey))) return 'honorific';
  if (partKeys.some((partKey) => COMMON_WORDS.has(partKey))) return 'common';
  return !previousKind && isDegree(text, key, true) ? 'degree' : 'name';
}

/** Splits text into words, keeping a bracketed phrase as one, and says what each can be. */
export function splitWords(text: string): NameWord[] {
  const isAmongCapitals = text === text.toUpperCase();
  const words: NameWord[] = [];
  for (const word of text.match(WORD_PATTERN) ?? []) {
    const key = getWordKey(word);
    words.push({
      text: word,
      key,
      kind: classifyWord(word, key, words.at(-1)?.kind, isAmongCapitals),
    });
  }
  return words;
}
