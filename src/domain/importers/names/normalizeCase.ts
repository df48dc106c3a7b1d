import type { NameWord } from './classifyWord';
import { isCapitals } from './findNameInPhrase';
import { PARTICLES } from './vocabulary';

/** Among normal words, capitals this short are initials ("AJ Okafor"). */
export const MAX_INITIALS_LENGTH = 2;

const CONSONANTS_ONLY = /^[b-df-hj-np-tv-xz]+$/;

function capitalizeWord(text: string): string {
  return (
    text
      .replace(
        /(\p{L})([\p{L}\p{M}'’]*)/gu,
        (_, first: string, rest: string) => first + rest.toLowerCase(),
      )
      // The Turkish "İ" becomes "i" and a combining dot.
      .replace(/i\u0307/g, 'i')
      .replace(
        /\b(?:Mc|[ODL]['’])\p{L}/gu,
        (start) => start.slice(0, -1) + start.slice(-1).toUpperCase(),
      )
  );
}

function normalizeWord(word: NameWord, isInnerWord: boolean): string {
  const isRomanNumeral = word.kind === 'suffix' && word.key.startsWith('i');
  if (!isCapitals(word.text) || word.kind === 'initial' || isRomanNumeral) return word.text;
  return isInnerWord && PARTICLES.has(word.key)
    ? word.text.toLowerCase()
    : capitalizeWord(word.text);
}

/** Writes words in capitals in normal case, and leaves the others as they are printed. */
export function normalizeCase(words: NameWord[]): string {
  return words
    .map((word, index) => {
      const isShortAmongNormalWords =
        word.key.length <= MAX_INITIALS_LENGTH &&
        !words.some((other) => other !== word && isCapitals(other.text));
      const isInitials =
        index === 0 &&
        ((word.kind === 'name' && CONSONANTS_ONLY.test(word.key)) || isShortAmongNormalWords);
      return isInitials ? word.text : normalizeWord(word, index > 0 && index < words.length - 1);
    })
    .join(' ');
}
