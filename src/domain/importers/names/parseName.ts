import { type NameWord, splitWords, type WordKind } from './classifyWord';
import { countNameWords, findNameInPhrase, isCapitals, type PhraseName } from './findNameInPhrase';
import { MAX_INITIALS_LENGTH } from './normalizeCase';
import { NAME_LABELS } from './vocabulary';
import { findBest } from '../statistics';
import { getWordKey } from '../text/embeddedText';

/** The name on a line of text. */
export type ParsedName = {
  words: NameWord[];
  /** Name-like words after a comma: given names in "Okafor, Ada", or else a role or place. */
  wordsAfterComma: NameWord[];
  /** How much the line looks like a person's name: 0 for none, about 1 for a typical one. */
  score: number;
  /** Whether nothing follows the name, so that it can continue on the next line. */
  endsLine: boolean;
  hasFinalBrackets: boolean;
  runsIntoText: boolean;
  precedesGarbledWord: boolean;
  /** Which of the line's phrases holds the name. */
  phraseIndex: number;
};

/** A name is usually the first phrase of its line. */
const LATER_PHRASE_FACTOR = 0.7;
/** The factor for a phrase other than the one that holds the page's other names. */
const UNUSUAL_PHRASE_FACTOR = 0.35;
const LABELLED_NAME_FACTOR = 1.3;
/** The least score at which words after a comma can be given names. */
const MIN_GIVEN_NAME_SCORE = 0.3;

const PRONOUNS = /[([]?\b(?:she|he|they|ze|xe|any)\s?\/\s?[a-z]+(?:\s?\/\s?[a-z]+)?[)\]]?/gi;
/** Captures the separator. A hyphen or slash separates only with spaces around it. */
const PHRASE_SEPARATOR = /\s*([,;:|•–—]|\s[-/·]\s|\sas\s|\.{3,})\s*/;
/** ", Jr." belongs to the name before it. The comma is restored in the word's text. */
const COMMA_BEFORE_SUFFIX = /,\s*(?=(?:[JS]r|[JS]R|II|III|IV)\b)/g;
/** "Dr.Okafor". */
const UNSPACED_ABBREVIATION = /\b(\p{Lu}\p{L}{1,3}\.)(?=\p{Lu}\p{L}{2})/gu;
/** Footnote symbols, and the zero-width spaces and soft hyphens that office programs export. */
const STRAY_CHARACTER = /[*∗⋆†‡§✉\u00ad\u200b\ufeff]/g;
/** "Okafor1,2", "Okafor[1]" and "Okafor’19": an affiliation or a year that is set on the name. */
const ATTACHED_MARK =
  /(\p{Lu}\p{L}{2,})(?:[’'[]?[\d¹²³⁴-⁹]{1,2}(?:,\d{1,2})*\]?|[#+])(?=[\s,;]|$)/gu;
/** "Okafor/Kestrel Mill". */
const UNSPACED_SLASH = /(\p{Ll})\/(?=\p{Lu})/gu;

const NO_NAME: ParsedName = {
  words: [],
  wordsAfterComma: [],
  score: 0,
  endsLine: false,
  hasFinalBrackets: false,
  runsIntoText: false,
  precedesGarbledWord: false,
  phraseIndex: 0,
};

type Phrase = { name: PhraseName; text: string; separatorBefore: string };

function splitPhrases(text: string): Phrase[] {
  const parts = text.split(PHRASE_SEPARATOR);
  return parts.flatMap((part, index) =>
    index % 2 === 0
      ? [{ name: findNameInPhrase(part), text: part, separatorBefore: parts[index - 1] ?? '' }]
      : [],
  );
}

function isNameLabel(phrase: Phrase | undefined): boolean {
  return NAME_LABELS.has(getWordKey(phrase?.text.split(' ').at(-1) ?? ''));
}

function getWordsAfterComma(phrase: Phrase, nextPhrase: Phrase | undefined): NameWord[] {
  if (!phrase.name.endsPhrase || nextPhrase?.separatorBefore !== ',') return [];
  const { words, score } = nextPhrase.name;
  const isInitials = words.every(({ kind }) => kind === 'initial');
  // "Dr. Okafor, NASA": capitals after a name in normal case are an organization.
  const isAcronym =
    words.some(({ text }) => text.length > MAX_INITIALS_LENGTH) && isCapitals(nextPhrase.text);
  if (isAcronym && !isInitials && !isCapitals(phrase.text)) return [];
  return score >= MIN_GIVEN_NAME_SCORE || isInitials ? words : [];
}

function parsePhrase(phrase: Phrase, index: number, phrases: Phrase[]): ParsedName {
  const { words, hasFinalBrackets, runsIntoText, precedesGarbledWord } = phrase.name;
  const wordsAfterComma = getWordsAfterComma(phrase, phrases[index + 1]);
  const lastIndex = wordsAfterComma.length > 0 ? index + 1 : index;
  const isLastPhrase = phrases.slice(lastIndex + 1).every(({ text }) => text === '');
  const endsLine = isLastPhrase && Boolean(phrases[lastIndex]?.name.endsPhrase);

  const isFamilyName = wordsAfterComma.length > 0 && countNameWords(words) === 1;
  const isLabel =
    phrases[index + 1]?.separatorBefore === ':' && (countNameWords(words) < 2 || runsIntoText);
  const score = isFamilyName && phrase.name.score >= MIN_GIVEN_NAME_SCORE ? 1 : phrase.name.score;
  const laterFactor = isNameLabel(phrases[index - 1]) ? LABELLED_NAME_FACTOR : LATER_PHRASE_FACTOR;
  return {
    words,
    wordsAfterComma,
    score: isLabel ? 0 : score * (index > 0 ? laterFactor : 1),
    endsLine,
    hasFinalBrackets,
    runsIntoText,
    precedesGarbledWord,
    phraseIndex: index,
  };
}

/** Puts the comma of "Boyle, Jr." back on the word before the suffix. */
function restoreSuffixComma(words: NameWord[], text: string): NameWord[] {
  return words.map((word, index) =>
    words[index + 1]?.kind === 'suffix' && text.includes(`${word.text},`)
      ? { ...word, text: `${word.text},` }
      : word,
  );
}

function removeMarks(text: string): string {
  return text.replace(STRAY_CHARACTER, '').replace(ATTACHED_MARK, '$1');
}

/** Returns the kind of the line's first word, which tells whether it can continue a name. */
export function getFirstWordKind(text: string): WordKind | undefined {
  return splitWords(removeMarks(text).replace(/[,;].*/, ''))[0]?.kind;
}

/** Finds the name on a line, leaving out labels, IDs, pronouns, roles, degrees and sentences. */
export function parseName(text: string, usualPhraseIndex?: number): ParsedName {
  const cleanedText = removeMarks(text)
    .replace(PRONOUNS, ' | ')
    .replace(UNSPACED_SLASH, '$1 / ')
    .replace(UNSPACED_ABBREVIATION, '$1 ')
    .replace(COMMA_BEFORE_SUFFIX, ' ')
    .trim();
  const name = findBest(
    splitPhrases(cleanedText).map(parsePhrase),
    ({ score, phraseIndex }) =>
      score * ((usualPhraseIndex ?? phraseIndex) === phraseIndex ? 1 : UNUSUAL_PHRASE_FACTOR),
  );
  if (!name?.score) return NO_NAME;
  return {
    ...name,
    words: restoreSuffixComma(name.words, text),
    endsLine: name.endsLine && !cleanedText.endsWith('|'),
  };
}
