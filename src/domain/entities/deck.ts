import { z } from 'zod';

import { personSchema } from './person';

const deckSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  lastStudiedAt: z.iso.datetime().nullable(),
  isSample: z.boolean(),
  sourceFileName: z.string().nullable(),
  /** The number of answered cards. It is the scheduler's clock. */
  cardCounter: z.int().nonnegative(),
});

export const deckRecordSchema = z.object({ deck: deckSchema, people: z.array(personSchema) });

export type Deck = z.infer<typeof deckSchema>;

/** A deck with its people in list order: the unit that is stored and changed atomically. */
export type DeckRecord = z.infer<typeof deckRecordSchema>;
