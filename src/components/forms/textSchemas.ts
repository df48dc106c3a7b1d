import { z } from 'zod';

import { MAX_DECK_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PERSON_NAME_LENGTH } from '@/constants/limits';
import { strings } from '@/strings';
import { collapseWhitespace, countCodePoints } from '@/utils/text';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .refine((text) => countCodePoints(text) <= maxLength, strings.common.formatTooLong(maxLength));
}

export const deckFormSchema = z.object({
  name: createTextSchema(MAX_DECK_NAME_LENGTH).min(1, strings.decks.nameRequired),
});

export const personNameSchema = createTextSchema(MAX_PERSON_NAME_LENGTH).min(
  1,
  strings.people.nameRequired,
);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
