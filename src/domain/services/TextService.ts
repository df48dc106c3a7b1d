import type { Rect } from '../entities/geometry';

/** `confidence` is 0–1. Some engines report only 0.3, 0.5 and 1. */
export type RecognizedWord = Rect & { text: string; confidence: number };

export interface TextService {
  /** Returns one entry per word, normalized to the image, in no guaranteed order. */
  readText(imageUri: string): Promise<RecognizedWord[]>;
}
