import { common } from './common';
import { crop } from './crop';
import { deck } from './deck';
import { decks } from './decks';
import { importing } from './importing';
import { people } from './people';
import { review } from './review';
import { settings } from './settings';
import { study } from './study';

/** Every text that users see or hear. */
export const strings = { common, crop, deck, decks, importing, people, review, settings, study };
