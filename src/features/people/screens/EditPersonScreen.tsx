import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import { findPerson } from '@/domain/decks/records';
import type { DeckRecord } from '@/domain/entities/deck';
import type { Person } from '@/domain/entities/person';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { DeckLoader } from '@/features/storage/components/DeckLoader';
import { DestructiveSheet } from '@/features/storage/components/DestructiveSheet';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';

import { LearnNextRow } from '../components/LearnNextRow';
import { PersonForm, type PersonFormValues } from '../components/PersonForm';
import { deletePerson, editPerson } from '../services/personUseCases';

export function EditPersonScreen(): ReactElement {
  const { deckId, personId } = useLocalSearchParams<{ deckId: string; personId: string }>();
  return (
    <DeckLoader deckId={deckId}>
      {(record) => <EditPersonContent key={personId} record={record} personId={personId} />}
    </DeckLoader>
  );
}

function EditPersonContent({
  record,
  personId,
}: {
  record: DeckRecord;
  personId: string;
}): ReactElement {
  const closeScreen = useCloseScreen();
  // Read on opening, so that the form stays on screen while it closes after a deletion.
  const [person] = useState(() => findPerson(record, personId));
  return (
    <ScreenFrame>
      <TopBar title={strings.people.editTitle} subtitle={record.deck.name} />
      {person ? (
        <EditPersonForm record={record} person={person} />
      ) : (
        <StatusMessage icon="personMissing" {...strings.people.missing}>
          <ActionButton label={strings.common.back} onPress={closeScreen} />
        </StatusMessage>
      )}
    </ScreenFrame>
  );
}

function EditPersonForm({ record, person }: { record: DeckRecord; person: Person }): ReactElement {
  const { storage } = useServices();
  const [deletion, setDeletion] = useState<'confirming' | 'done' | null>(null);
  const personKey = { deckId: person.deckId, personId: person.id };
  const storedPhoto: PhotoDraft = {
    originalUri: storage.getFileUri(person.originalImagePath),
    originalSize: person.originalImageSize,
    storedOriginalPath: person.originalImagePath,
    crop: person.crop,
    thumbnailUri: storage.getFileUri(person.thumbnailPath),
  };
  const saveAction = useWriteAction(({ photo, ...fields }: PersonFormValues, services) => {
    const isPhotoChanged = photo.thumbnailUri !== storedPhoto.thumbnailUri;
    return editPerson({ ...personKey, ...fields, photo: isPhotoChanged ? photo : null }, services);
  });

  const { name, note, excluded } = person;
  return (
    <PersonForm
      initialValues={{ photo: storedPhoto, name, note, excluded }}
      saveAction={saveAction}
      learnNextRow={<LearnNextRow record={record} personId={person.id} />}
      canExclude
      isDeleted={deletion === 'done'}
    >
      <ActionButton
        variant="destructiveLink"
        icon="delete"
        label={strings.people.delete}
        onPress={() => setDeletion('confirming')}
      />
      {deletion === 'confirming' && (
        <DestructiveSheet
          title={strings.people.formatDeleteTitle(name)}
          message={strings.people.deleteMessage}
          confirmLabel={strings.common.delete}
          operation={(services) => deletePerson(personKey, services)}
          onDone={() => setDeletion('done')}
          onClose={() => setDeletion(null)}
        />
      )}
    </PersonForm>
  );
}
