import type { ReactElement } from 'react';

import type { Deck } from '@/domain/entities/deck';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

import { DeckNameSheet } from './DeckNameSheet';
import { renameDeck } from '../services/deckUseCases';

type RenameDeckSheetProps = { deck: Deck; onClose: () => void };

export function RenameDeckSheet({ deck, onClose }: RenameDeckSheetProps): ReactElement {
  const action = useWriteAction(
    (name: string, services) => renameDeck({ deckId: deck.id, name }, services),
    onClose,
  );
  return (
    <DeckNameSheet
      title={strings.decks.renameTitle}
      submitLabel={strings.common.save}
      initialName={deck.name}
      action={action}
      onClose={onClose}
    />
  );
}
