import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { getAddPersonHref } from '@/constants/hrefs';
import type { ImportFailure } from '@/domain/errors';
import { addEmptyDeck } from '@/features/decks/services/deckUseCases';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';
import type { IconRole } from '@/theme/icons';

import { deriveDeckName } from '../deriveDeckName';
import { useStartImport } from '../hooks/useStartImport';
import { type FailedImport, useFailedImport } from '../importRequest';

const FAILURE_ICONS: Record<ImportFailure['code'], IconRole> = {
  not_pdf: 'page',
  encrypted: 'locked',
  unreadable: 'warning',
  too_large: 'page',
  too_many_pages: 'page',
  no_faces: 'personMissing',
  low_storage: 'storage',
};

export function ImportFailureSheet(): ReactElement | null {
  const failedImport = useFailedImport((state) => state.failedImport);
  const startImport = useStartImport();
  if (!failedImport) return null;

  const { failure, targetDeckId } = failedImport;
  const hasNoFaces = failure.code === 'no_faces';
  return (
    <Sheet
      icon={FAILURE_ICONS[failure.code]}
      tone="warning"
      title={strings.importing.failureTitles[failure.code]}
      message={getFailureMessage(failure)}
      onClose={closeSheet}
    >
      {hasNoFaces && <AddManuallyButton failedImport={failedImport} />}
      <ActionButton
        variant={hasNoFaces ? 'outlined' : 'filled'}
        label={strings.importing.chooseAnother}
        onPress={() => startImport(targetDeckId)}
      />
      <ActionButton
        variant={hasNoFaces ? 'link' : 'outlined'}
        label={strings.common.close}
        onPress={closeSheet}
      />
    </Sheet>
  );
}

function AddManuallyButton({ failedImport }: { failedImport: FailedImport }): ReactElement {
  const action = useWriteAction(
    async ({ targetDeckId, fileName }: FailedImport, services) =>
      targetDeckId ?? addEmptyDeck(deriveDeckName(fileName), services),
    (deckId) => {
      closeSheet();
      router.navigate(getAddPersonHref(deckId));
    },
  );
  return (
    <>
      <ErrorText message={action.errorMessage} />
      <ActionButton
        label={strings.importing.addManually}
        isBusy={action.isRunning}
        onPress={() => action.run(failedImport)}
      />
    </>
  );
}

function closeSheet(): void {
  useFailedImport.setState({ failedImport: null });
}

function getFailureMessage(failure: ImportFailure): string {
  const text = strings.importing;
  if (failure.code === 'too_large') return text.formatTooLarge(failure.byteCount);
  if (failure.code === 'too_many_pages') return text.formatTooManyPages(failure.pageCount);
  return text.failureMessages[failure.code];
}
