import { type CaptionLine, isSentence } from './captionLines';
import { countNameWords } from './findNameInPhrase';
import { getFirstWordKind } from './parseName';
import { groupItems } from '../statistics';
import { getWordKey } from '../text/embeddedText';

/** Roles and employers repeat on a page, and names seldom do. By the number of occurrences. */
const REPEATED_LINE_FACTORS = [1, 1, 0.7, 0.4];
const MIN_REPEATED_LINE_FACTOR = 0.3;
/** The same for a word that several different lines share, such as the "Officer" of job titles. */
const MIN_SHARED_WORD_COUNT = 3;
const SHARED_WORD_FACTOR = 0.8;
/** The factor for a word that the page also has in lower case. */
const ORDINARY_WORD_FACTOR = 0.65;
/** The factor for a name that an email address or the start of a biography repeats. */
const ECHO_FACTOR = 1.2;
/** Text that the embedded text lacks is usually part of a photo or logo. */
const ABSENT_TEXT_FACTOR = 0.7;
/** Two stacked one-word lines are likely to be a given name and a family name. */
const STACKED_WORDS_FACTOR = 1.6;
const MIN_ONE_WORD_SCORE = 0.5;
/** The factor for a line that finishes a phrase, as after "University of" or an open bracket. */
const CONTINUATION_FACTOR = 0.4;
const OPEN_PHRASE = /(?: (?:of|at|in|for|the)|\([^)]*)$/;
/** Shorter words match by chance. */
const MIN_TELLING_KEY_LENGTH = 4;
/** A biography names its subject within this many words: "Dr. Okafor is". */
const SUBJECT_WORD_COUNT = 2;

/** What a page's text says about its words.  */
type WordEvidence = {
  linesByName: Map<string, CaptionLine[]>;
  occurrencesByKey: Map<string, string[]>;
  lowercaseKeys: Set<string>;
  subjectKeys: Set<string>;
  emailKeys: string;
};

function listNameKeys({ name }: CaptionLine): string[] {
  return name.words.map(({ key }) => key).filter((key) => key.length >= MIN_TELLING_KEY_LENGTH);
}

function getNameKey({ name }: CaptionLine): string {
  return [...name.words, ...name.wordsAfterComma].map(({ key }) => key).join('');
}

function collectWordEvidence(lines: CaptionLine[]): WordEvidence {
  const listWords = ({ text }: CaptionLine): string[] => text.split(' ');
  const shortLines = lines.filter((line) => !line.continuesParagraph && !isSentence(line));
  const sentences = lines.filter(isSentence);
  const subjects = sentences
    .filter((line) => !line.continuesParagraph)
    .flatMap((line) => listWords(line).slice(0, SUBJECT_WORD_COUNT));
  const lowercaseWords = sentences
    .flatMap(listWords)
    .filter((word) => /^\p{Ll}+[,.]?$/u.test(word));
  const emailUserNames = lines.flatMap(({ text }) => text.match(/\S+(?=@)/g) ?? []);
  return {
    linesByName: groupItems(shortLines, getNameKey),
    occurrencesByKey: groupItems(shortLines.flatMap(listNameKeys), (key) => key),
    lowercaseKeys: new Set(lowercaseWords.map(getWordKey)),
    subjectKeys: new Set(subjects.map(getWordKey)),
    emailKeys: emailUserNames.map(getWordKey).join(' '),
  };
}

function getWordFactor(line: CaptionLine, evidence: WordEvidence): number {
  const keys = listNameKeys(line);
  const isEchoed = (key: string): boolean =>
    evidence.subjectKeys.has(key) || evidence.emailKeys.includes(key);
  if (!isSentence(line) && keys.some(isEchoed)) return ECHO_FACTOR;
  if (keys.some((key) => evidence.lowercaseKeys.has(key))) return ORDINARY_WORD_FACTOR;
  const isShared = keys.some(
    (key) => (evidence.occurrencesByKey.get(key)?.length ?? 0) >= MIN_SHARED_WORD_COUNT,
  );
  return isShared ? SHARED_WORD_FACTOR : 1;
}

/** Returns whether `line` is a single word that can be a name. */
export function isOneWordName(line: CaptionLine | null): boolean {
  if (!line) return false;
  const { words, wordsAfterComma, score } = line.name;
  return countNameWords(words) === 1 && wordsAfterComma.length === 0 && score >= MIN_ONE_WORD_SCORE;
}

/** "Treasurer: Ada" or "Treasurer: Ada N.": a label has pushed the name's end to the next line. */
export function endsInPartialName({ name, next }: CaptionLine): boolean {
  const isPartial = countNameWords(name.words) === 1 || name.words.at(-1)?.kind === 'initial';
  const nextKind = getFirstWordKind(next?.text ?? '');
  return name.phraseIndex > 0 && name.endsLine && isPartial && nextKind === 'name';
}

/** Returns whether the line finishes a phrase that the line above it began. */
function continuesPhrase({ previous }: CaptionLine): boolean {
  return previous !== null && (OPEN_PHRASE.test(previous.text) || endsInPartialName(previous));
}

/** Sets each line's `nameScore` and `isRepeated` from the other text on its page. */
export function adjustNameScores(lines: CaptionLine[]): void {
  const evidence = collectWordEvidence(lines);
  for (const line of lines) {
    const occurrenceCount = evidence.linesByName.get(getNameKey(line))?.length ?? 1;
    const startsStackedName = !line.previous && isOneWordName(line) && isOneWordName(line.next);
    line.isRepeated = occurrenceCount > 1;
    line.nameScore =
      (!line.previous && endsInPartialName(line) ? 1 : line.name.score) *
      (continuesPhrase(line) ? CONTINUATION_FACTOR : 1) *
      getWordFactor(line, evidence) *
      (REPEATED_LINE_FACTORS[occurrenceCount] ?? MIN_REPEATED_LINE_FACTOR) *
      (line.spelling === 'absent' ? ABSENT_TEXT_FACTOR : 1) *
      (startsStackedName ? STACKED_WORDS_FACTOR : 1);
  }
}
