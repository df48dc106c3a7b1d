import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { Spinner } from '@/components/common/Spinner';
import { TabTitle } from '@/components/common/TabTitle';
import { getDeckHref } from '@/constants/hrefs';
import { useStartImport } from '@/features/import/hooks/useStartImport';
import { InterruptedPhotoSheet } from '@/features/people/components/InterruptedPhotoSheet';
import { LoadFailure } from '@/features/storage/components/LoadFailure';
import { useDeckListing } from '@/features/storage/hooks/useDeckListing';
import { useSaveProgress } from '@/features/storage/hooks/useSaveProgress';
import { useStorageCleanup } from '@/features/storage/hooks/useStorageCleanup';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { DeckList } from '../components/DeckList';
import { NewDeckSheet } from '../components/NewDeckSheet';
import { SampleDeckSheet } from '../components/SampleDeckSheet';
import { Welcome } from '../components/Welcome';
import { addSampleDeck } from '../services/addSampleDeck';

export function DeckListScreen(): ReactElement {
  useStorageCleanup();
  const { data: listing, isError, refetch } = useDeckListing();
  const isLargeText = useIsLargeText();
  const startImport = useStartImport();
  const [isCreating, setIsCreating] = useState(false);
  const { percent, onProgress } = useSaveProgress();
  const sampleAction = useWriteAction(addSampleDeck);
  const addSample = (): void => sampleAction.run({ onProgress });

  if (!listing) {
    return (
      <ScreenFrame>
        <View className="px-4">
          <TabTitle title={strings.decks.title} />
        </View>
        {isError ? <LoadFailure onRetry={refetch} /> : <Spinner />}
      </ScreenFrame>
    );
  }

  const { records, damagedDecks } = listing;
  const importButton = (
    <ActionButton
      icon="importPdf"
      label={strings.decks.importPdf}
      onPress={() => startImport(null)}
    />
  );
  const sampleButton = !records.some(({ deck }) => deck.isSample) && (
    <ActionButton
      variant="outlined"
      icon="people"
      label={strings.decks.addSample}
      onPress={addSample}
    />
  );
  const renderNewDeckButton = (variant: 'outlined' | 'link'): ReactElement => (
    <ActionButton
      variant={variant}
      label={strings.decks.newDeck}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <ScreenFrame>
      {records.length + damagedDecks.length === 0 ? (
        <Welcome>
          {importButton}
          {sampleButton}
          {renderNewDeckButton('link')}
        </Welcome>
      ) : (
        <>
          {/* At large text sizes only the main action is fixed, which leaves room for the list. */}
          <DeckList listing={listing}>
            {isLargeText && renderNewDeckButton('outlined')}
            {sampleButton}
          </DeckList>
          <View className="px-4 py-3">
            {isLargeText ? (
              importButton
            ) : (
              <ButtonRow>
                {importButton}
                {renderNewDeckButton('outlined')}
              </ButtonRow>
            )}
          </View>
        </>
      )}
      {isCreating && (
        <NewDeckSheet
          onCreated={(deckId) => {
            setIsCreating(false);
            router.navigate(getDeckHref(deckId));
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
      <SampleDeckSheet action={sampleAction} percent={percent} onRetry={addSample} />
      <InterruptedPhotoSheet records={records} />
    </ScreenFrame>
  );
}
