/** Characters that Unicode normalization does not reduce to what people type for them. */
const UNDECOMPOSED_CHARACTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '‘': "'",
  '’': "'",
};

/** Trims `text` and collapses each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes case and accents, for comparison: "José Núñez" and "jose nunez" give the same result. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđðıßæœþ‘’]/g, (character) => UNDECOMPOSED_CHARACTERS[character] ?? character);
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxCodePointCount: number): string {
  return [...text].slice(0, maxCodePointCount).join('').trim();
}
