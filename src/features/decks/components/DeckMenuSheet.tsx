import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/common/OptionRow';
import { Sheet } from '@/components/common/Sheet';
import type { DeckRecord } from '@/domain/entities/deck';
import { DestructiveSheet } from '@/features/storage/components/DestructiveSheet';
import { strings } from '@/strings';

import { RenameDeckSheet } from './RenameDeckSheet';
import { deleteDeck } from '../services/deckUseCases';

type DeckMenuSheetProps = {
  record: DeckRecord;
  onClose: () => void;
  onDeleted?: () => void;
  /** More menu items, shown first. */
  children?: ReactNode;
};

export function DeckMenuSheet({
  record: { deck, people },
  onClose,
  onDeleted,
  children,
}: DeckMenuSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  if (step === 'rename') return <RenameDeckSheet deck={deck} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <DestructiveSheet
        title={strings.decks.formatDeleteTitle(deck.name)}
        message={strings.decks.formatDeleteMessage(people.length)}
        confirmLabel={strings.common.delete}
        operation={(services) => deleteDeck(deck.id, services)}
        onDone={onDeleted}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={deck.name} onClose={onClose}>
      <View>
        {children}
        <OptionRow icon="edit" title={strings.decks.rename} onPress={() => setStep('rename')} />
        <OptionRow
          isDestructive
          icon="delete"
          title={strings.decks.delete}
          onPress={() => setStep('delete')}
        />
      </View>
    </Sheet>
  );
}
