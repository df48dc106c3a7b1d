import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import { MAX_PEOPLE_PER_DECK } from '@/constants/limits';
import type { DeckRecord } from '@/domain/entities/deck';
import { DeckLoader } from '@/features/storage/components/DeckLoader';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';

import { PersonForm, type PersonFormValues } from '../components/PersonForm';
import { addPerson } from '../services/personUseCases';

const EMPTY_VALUES = { photo: null, name: '', note: '', excluded: false };

export function AddPersonScreen(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return (
    <DeckLoader deckId={deckId}>{(record) => <AddPersonContent record={record} />}</DeckLoader>
  );
}

function AddPersonContent({ record: { deck, people } }: { record: DeckRecord }): ReactElement {
  const closeScreen = useCloseScreen();
  // Decided on opening, so that saving the last person who fits does not show the refusal.
  const [isDeckFull] = useState(people.length >= MAX_PEOPLE_PER_DECK);
  const saveAction = useWriteAction(({ name, note, photo }: PersonFormValues, services) =>
    addPerson({ deckId: deck.id, name, note, photo }, services),
  );
  const { deckFull } = strings.people;

  return (
    <ScreenFrame>
      <TopBar title={strings.people.addTitle} subtitle={deck.name} />
      {isDeckFull ? (
        <StatusMessage icon="people" title={deckFull.title} message={deckFull.message}>
          <ActionButton label={deckFull.back} onPress={closeScreen} />
        </StatusMessage>
      ) : (
        <PersonForm initialValues={EMPTY_VALUES} saveAction={saveAction} />
      )}
    </ScreenFrame>
  );
}
