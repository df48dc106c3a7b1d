import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DiscardSheet } from '@/components/common/DiscardSheet';
import { ListSheet } from '@/components/common/ListSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { getAddPersonHref } from '@/constants/hrefs';
import type { DeckRecord } from '@/domain/entities/deck';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';
import { useServices } from '@/hooks/useServices';
import { strings } from '@/strings';

import { useInterruptedPhoto } from '../hooks/useInterruptedPhoto';

const text = strings.people.interruptedPhoto;

/** Asks which deck an interrupted photo is for. Add person then takes the photo from the store. */
export function InterruptedPhotoSheet({ records }: { records: DeckRecord[] }): ReactElement | null {
  const services = useServices();
  const isFocused = useIsFocused();
  const hasPhoto = useInterruptedPhoto((state) => state.photoUri !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasPhoto || !isFocused) return null;

  const discardPhoto = (): void => {
    useInterruptedPhoto.setState({ photoUri: null });
    void clearTemporaryFiles(services);
  };
  if (isConfirming) {
    return (
      <DiscardSheet
        text={text.confirmation}
        onDiscard={discardPhoto}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <ListSheet
      icon="camera"
      title={text.title}
      message={text.message}
      items={records}
      renderItem={({ deck, people }) => (
        <OptionRow
          icon="decks"
          title={deck.name}
          detail={strings.common.formatPeople(people.length)}
          onPress={() => router.navigate(getAddPersonHref(deck.id))}
        />
      )}
      closeLabel={text.discard}
      onClose={discardPhoto}
      onDismiss={() => setIsConfirming(true)}
    />
  );
}
