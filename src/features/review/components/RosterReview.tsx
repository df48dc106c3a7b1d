import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@/components/common/ErrorText';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { TopBar } from '@/components/common/TopBar';
import { FormField } from '@/components/forms/FormField';
import { deckFormSchema } from '@/components/forms/textSchemas';
import type { DeckRecord } from '@/domain/entities/deck';
import type { RosterImport } from '@/domain/entities/rosterImport';
import type { PickedPdf } from '@/domain/services/MediaPicker';
import { deriveDeckName } from '@/features/import/deriveDeckName';
import { strings } from '@/strings';

import { createReviewStore } from '../createReviewStore';
import { CandidateGrid } from './CandidateGrid';
import { FilterChips } from './FilterChips';
import { MissingPeopleNotice } from './MissingPeopleNotice';
import { PageExcerptSheet } from './PageExcerptSheet';
import { ReviewMenuSheet } from './ReviewMenuSheet';
import { ReviewSaveButton } from './ReviewSaveButton';
import { UnlistedPeopleNotice } from './UnlistedPeopleNotice';
import { usePhotoPlacement } from '../hooks/usePhotoPlacement';
import { useReviewSave } from '../hooks/useReviewSave';

type RosterReviewProps = {
  pdf: PickedPdf;
  roster: RosterImport;
  /** The deck that Update from PDF changes, or null for a new deck. */
  target: DeckRecord | null;
};

export function RosterReview({ pdf, roster, target }: RosterReviewProps): ReactElement {
  const [store] = useState(() => createReviewStore(roster, target?.people ?? []));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [excerptIndex, setExcerptIndex] = useState<number | null>(null);

  const placement = usePhotoPlacement(store, pdf.uri);
  const save = useReviewSave(store, pdf.name, target);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deckFormSchema),
    defaultValues: { name: target?.deck.name ?? deriveDeckName(pdf.name) },
  });
  const submitForm = handleSubmit(({ name }) => save.requestSave(name));
  const text = strings.review;

  return (
    <ScreenFrame>
      <TopBar
        exit="close"
        title={text.title}
        subtitle={text.formatSubtitle(roster.candidates.length, roster.pageCount)}
        trailing={
          <RoundButton
            icon="menu"
            label={strings.common.moreActions}
            isDisabled={save.action.isRunning}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {/* An edit during the save would be lost. */}
      <View
        collapsable={false}
        className="flex-1"
        style={{ pointerEvents: save.action.isRunning ? 'none' : 'auto' }}
      >
        <CandidateGrid store={store} onShowOnPage={setExcerptIndex}>
          {!target && (
            <FormField
              control={control}
              name="name"
              label={strings.decks.nameLabel}
              autoCapitalize="words"
            />
          )}
          <MissingPeopleNotice
            store={store}
            failedPageIndexes={roster.failedPageIndexes}
            onSelect={placement.startPlacement}
          />
          <UnlistedPeopleNotice store={store} />
          <FilterChips store={store} isUpdate={target !== null} />
        </CandidateGrid>
      </View>
      <ScreenFooter>
        <ErrorText
          message={save.action.errorMessage ?? (placement.hasFailed ? text.pageFailed : null)}
        />
        <ReviewSaveButton
          store={store}
          save={save}
          isUpdate={target !== null}
          isWaiting={placement.isRendering}
          onPress={() => submitForm()}
        />
      </ScreenFooter>
      {isMenuOpen && (
        <ReviewMenuSheet
          store={store}
          pageCount={roster.pageCount}
          onAddFromPage={(pageIndex) => placement.startPlacement({ pageIndex, name: null })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {excerptIndex !== null && (
        <PageExcerptSheet
          store={store}
          index={excerptIndex}
          pdfUri={pdf.uri}
          onClose={() => setExcerptIndex(null)}
        />
      )}
      <LeaveGuard
        hasUnsavedChanges={!save.action.isDone}
        isSaving={save.action.isRunning}
        text={text.discard}
      />
    </ScreenFrame>
  );
}
