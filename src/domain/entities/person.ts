import { z } from 'zod';

import { rectSchema, sizeSchema } from './geometry';

export const MAX_BOX = 5;

const cardCounterValueSchema = z.int().nonnegative().nullable();

export const personSchema = z.object({
  id: z.string(),
  deckId: z.string(),
  name: z.string(),
  /** The name as the PDF import read it, or null for a person who was added manually. */
  importedName: z.string().nullable(),
  note: z.string(),
  /** Both image paths are relative to the document directory. */
  originalImagePath: z.string(),
  thumbnailPath: z.string(),
  originalImageSize: sizeSchema,
  /** A square in pixels, normalized to the original. Null shows the whole image. */
  crop: rectSchema.nullable(),
  excluded: z.boolean(),
  /** The order of introduction. */
  sortIndex: z.int(),
  introducedAt: cardCounterValueSchema,
  isIntroductionPending: z.boolean(),
  box: z.int().min(0).max(MAX_BOX),
  correctStreak: z.int().nonnegative(),
  everKnown: z.boolean(),
  lastShownAt: cardCounterValueSchema,
  pendingQuizAt: cardCounterValueSchema,
});

export type Person = z.infer<typeof personSchema>;

export type PersonImages = Pick<
  Person,
  'originalImagePath' | 'thumbnailPath' | 'originalImageSize' | 'crop'
>;

export type PersonProgress = Pick<
  Person,
  | 'introducedAt'
  | 'isIntroductionPending'
  | 'box'
  | 'correctStreak'
  | 'everKnown'
  | 'lastShownAt'
  | 'pendingQuizAt'
>;

export const INITIAL_PROGRESS: PersonProgress = {
  introducedAt: null,
  isIntroductionPending: false,
  box: 0,
  correctStreak: 0,
  everKnown: false,
  lastShownAt: null,
  pendingQuizAt: null,
};
