import type { ReactElement } from 'react';

import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

import { DeckNameSheet } from './DeckNameSheet';
import { addEmptyDeck } from '../services/deckUseCases';

type NewDeckSheetProps = { onCreated: (deckId: string) => void; onClose: () => void };

export function NewDeckSheet({ onCreated, onClose }: NewDeckSheetProps): ReactElement {
  const action = useWriteAction(addEmptyDeck, onCreated);
  return (
    <DeckNameSheet
      title={strings.decks.newDeckTitle}
      submitLabel={strings.decks.create}
      initialName=""
      action={action}
      onClose={onClose}
    />
  );
}
