import { MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { truncateText } from '@/utils/text';

import type { NameWord } from './classifyWord';
import { countNameWords, isCapitals } from './findNameInPhrase';
import { MAX_INITIALS_LENGTH, normalizeCase } from './normalizeCase';
import type { ParsedName } from './parseName';
import { getShare } from '../statistics';

/** Conventions that cannot be told from one name, but show across a document. */
export type NameStyle = {
  /** "Okafor, Ada". Otherwise a comma starts a role, as in "Ada Okafor, Violin". */
  isCommaInverted: boolean;
  /** "OKAFOR Ada". */
  isFamilyNameFirst: boolean;
  /** "Ada Okafor (Hamlet)". Otherwise final brackets hold a preferred name. */
  hasFinalRemarks: boolean;
};

export type FormattedName = { nameText: string; printedName: string };

/** A convention holds if at least this share of the document's names follow it. */
const MIN_STYLE_SHARE = 0.6;
/** Among "Family, Given" names, at least this share have a one-word family name. */
const MIN_ONE_WORD_FAMILY_SHARE = 0.3;
/** One name with final brackets does not establish a convention. */
const MIN_REMARK_COUNT = 2;
/** Lower than for other conventions, because brackets often wrap to the next line. */
const MIN_REMARK_SHARE = 0.4;

const joinWords = (words: NameWord[]): string => words.map(({ text }) => text).join(' ');
const hasComma = (name: ParsedName): boolean => name.wordsAfterComma.length > 0;
const hasFinalBrackets = (name: ParsedName): boolean => name.hasFinalBrackets;

/** Returns how many leading words are in capitals, or 0 if no normal word follows them. */
function countLeadingCapitals(words: NameWord[]): number {
  const count = words.findIndex(({ text, kind }) => kind !== 'particle' && !isCapitals(text));
  return words[0]?.kind !== 'initial' && words[count]?.kind === 'name' ? count : 0;
}

/** Two capitals can be initials, as in "AJ Okafor", so they do not show the style. */
function startsWithCapitalizedFamilyName({ words }: ParsedName): boolean {
  return joinWords(words.slice(0, countLeadingCapitals(words))).length > MAX_INITIALS_LENGTH;
}

/** "Okafor, Ada" and "OKAFOR OBI, Ada" cannot be a full name and a role. */
function startsWithFamilyName({ words, wordsAfterComma }: ParsedName): boolean {
  return (
    countNameWords(words) === 1 ||
    (isCapitals(joinWords(words)) && wordsAfterComma.some(({ kind }) => kind === 'initial'))
  );
}

export function detectNameStyle(names: ParsedName[]): NameStyle {
  const fullNames = names.filter((name) => name.words.length > 1 || hasComma(name));
  return {
    isCommaInverted:
      getShare(fullNames, hasComma) >= MIN_STYLE_SHARE &&
      getShare(fullNames.filter(hasComma), startsWithFamilyName) >= MIN_ONE_WORD_FAMILY_SHARE,
    isFamilyNameFirst: getShare(fullNames, startsWithCapitalizedFamilyName) >= MIN_STYLE_SHARE,
    hasFinalRemarks:
      names.filter(hasFinalBrackets).length >= MIN_REMARK_COUNT &&
      getShare(names, hasFinalBrackets) >= MIN_REMARK_SHARE,
  };
}

function orderForSpeech(familyWords: NameWord[], givenWords: NameWord[]): NameWord[] {
  const words = [...givenWords, ...familyWords];
  return [
    ...words.filter(({ kind }) => kind !== 'suffix'),
    ...words.filter(({ kind }) => kind === 'suffix'),
  ].map((word) => ({ ...word, text: word.text.replace(/,$/, '') }));
}

/** Final brackets hold a remark where that is the document's style, or if they hold an acronym. */
function endsWithRemark(words: NameWord[], style: NameStyle): boolean {
  const lastText = words.at(-1)?.text ?? '';
  const isAcronym = isCapitals(lastText) && !isCapitals(joinWords(words));
  return lastText.startsWith('(') && (style.hasFinalRemarks || isAcronym);
}

function formatWholeName(name: ParsedName, style: NameStyle): FormattedName {
  const { wordsAfterComma } = name;
  if (hasComma(name) && (style.isCommaInverted || countNameWords(name.words) === 1)) {
    return {
      nameText: style.isCommaInverted
        ? normalizeCase(orderForSpeech(name.words, wordsAfterComma))
        : `${normalizeCase(name.words)}, ${normalizeCase(wordsAfterComma)}`,
      printedName: `${joinWords(name.words)}, ${joinWords(wordsAfterComma)}`,
    };
  }

  const words = endsWithRemark(name.words, style) ? name.words.slice(0, -1) : name.words;
  const familyWordCount = style.isFamilyNameFirst ? countLeadingCapitals(words) : 0;
  const spokenWords =
    familyWordCount > 0
      ? orderForSpeech(words.slice(0, familyWordCount), words.slice(familyWordCount))
      : words;
  return { nameText: normalizeCase(spokenWords), printedName: joinWords(words) };
}

/** Returns the name as it is spoken and as it is printed. */
export function formatName(name: ParsedName, style: NameStyle): FormattedName {
  const { nameText, printedName } = formatWholeName(name, style);
  return {
    nameText: truncateText(nameText, MAX_PERSON_NAME_LENGTH),
    printedName: truncateText(printedName, MAX_PERSON_NAME_LENGTH),
  };
}
