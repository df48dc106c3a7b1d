import { getWordKey } from './embeddedText';
import type { TextLine } from './textLine';

/** What a broken font mapping leaves in a word: replacement, control and private-use characters. */
const GARBLED_CHARACTER = /[\ufffd\u0000-\u001f\ue000-\uf8ff]/;
/** Signs that a text layer has lost or added spaces: "AdaOkafor", "Oka for", "A D A". */
const SPACING_FAULT = /\p{Ll}{3}\p{Lu}| \p{Ll}|(?:^| )\p{L}(?= |$)/gu;
/** Letter pairs that fonts draw as one glyph, which text layers often map wrongly: "Mar8n". */
const LIGATURE = /f[filt]|t[it]/g;
/** A recognizer that lacks an accented letter can read it as such a pair. */
const ACCENTED_LETTER = /(?![a-z])\p{Ll}/u;
const MIN_LIGATURE_CONFIDENCE = 0.8;

const countMatches = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

function hasSpacingFault({ text }: TextLine, embeddedText: string): boolean {
  return (
    getWordKey(text) === getWordKey(embeddedText) &&
    countMatches(text, / /g) !== countMatches(embeddedText, / /g) &&
    countMatches(embeddedText, SPACING_FAULT) > countMatches(text, SPACING_FAULT)
  );
}

function hasBrokenLigature({ text, wordConfidences }: TextLine, embeddedText: string): boolean {
  return (
    Math.min(...wordConfidences) >= MIN_LIGATURE_CONFIDENCE &&
    !ACCENTED_LETTER.test(embeddedText) &&
    countMatches(text, LIGATURE) > countMatches(embeddedText, LIGATURE)
  );
}

/** Returns the embedded text that matches `line`, unless it is visibly worse than the reading. */
export function chooseSpelling(line: TextLine, embeddedText: string): string {
  const hasDigitInWord = /\p{L}\d\p{L}/u.test(embeddedText) && !/[\d@]/.test(line.text);
  const isGarbled =
    hasDigitInWord ||
    GARBLED_CHARACTER.test(embeddedText) ||
    hasSpacingFault(line, embeddedText) ||
    hasBrokenLigature(line, embeddedText);
  return isGarbled ? line.text : embeddedText;
}
