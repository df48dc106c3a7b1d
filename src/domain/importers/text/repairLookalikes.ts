/** In sans-serif type, "I" and "l" look the same. No name starts with "l" and a consonant. */
const LOWERCASE_L_FOR_INITIAL_I = /(^|[ -])l(?=[bdfgklmnrstvz]\p{Ll})/gu;
const MISREAD_THIRD = / (?:l[il]l|[Il]{3})$/;
const ZERO_FOR_INITIAL_O = /(^| )0(?=['’]?\p{L}{3})/gu;

/** Replaces characters that a recognizer cannot tell apart by shape, where context decides. */
export function repairLookalikes(text: string): string {
  return text
    .replace(LOWERCASE_L_FOR_INITIAL_I, '$1I')
    .replace(MISREAD_THIRD, ' III')
    .replace(ZERO_FOR_INITIAL_O, '$1O');
}
