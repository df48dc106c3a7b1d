import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ListSheet } from '@/components/common/ListSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { getAddPersonHref } from '@/constants/hrefs';
import type { DeckRecord } from '@/domain/entities/deck';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';

import { useInterruptedPhoto } from '../hooks/useInterruptedPhoto';

/** Asks which deck an interrupted photo is for. Add person then takes the photo from the store. */
export function InterruptedPhotoSheet({ records }: { records: DeckRecord[] }): ReactElement | null {
  const services = useServices();
  const isFocused = useIsFocused();
  const hasPhoto = useInterruptedPhoto((state) => state.photoUri !== null);
  if (!hasPhoto || !isFocused) return null;

  const { title, message, discard } = strings.people.interruptedPhoto;
  return (
    <ListSheet
      icon="camera"
      title={title}
      message={message}
      items={records}
      renderItem={({ deck, people }) => (
        <OptionRow
          icon="decks"
          title={deck.name}
          detail={strings.common.formatPeople(people.length)}
          onPress={() => router.navigate(getAddPersonHref(deck.id))}
        />
      )}
      closeLabel={discard}
      onClose={() => {
        useInterruptedPhoto.setState({ photoUri: null });
        void clearTemporaryFiles(services);
      }}
    />
  );
}
