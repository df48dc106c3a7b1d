import { memo, type ReactElement, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { TextBox } from '@/components/forms/TextBox';
import { applyCrop } from '@/domain/entities/photoDraft';
import { getEntryName, needsCheck, renameEntry } from '@/domain/review/reviewEntry';
import { openCropScreen } from '@/features/crop/cropRequest';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';
import { CandidatePhoto } from './CandidatePhoto';

type CandidateCellProps = {
  store: ReviewStore;
  index: number;
  onShowOnPage: (index: number) => void;
  onSubmitName: (index: number) => void;
};

export const CandidateCell = memo(function CandidateCell({
  store,
  index,
  onShowOnPage,
  onSubmitName,
}: CandidateCellProps): ReactElement | null {
  const inputRef = useRef<TextInput>(null);
  const entry = useStore(store, (state) => state.entries[index]);
  const showsPrintedNames = useStore(store, (state) => state.showsPrintedNames);
  const isFocusRequested = useStore(store, (state) => state.focusIndex === index);
  const { changeEntry, refreshMatches, requestFocus } = store.getState();

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current?.focus();
    requestFocus(null);
  }, [isFocusRequested, requestFocus]);

  if (!entry) return null;
  const name = getEntryName(entry, showsPrintedNames);
  const { photo } = entry;

  return (
    <View
      className={`flex-1 gap-2 rounded-card border bg-cardBackground p-2 ${needsCheck(entry) ? 'border-statusWarningFill' : 'border-outline'}`}
    >
      <CandidatePhoto
        entry={entry}
        subject={name.trim() || strings.review.formatFace(index + 1)}
        onToggle={() =>
          changeEntry(index, (current) => ({ ...current, included: !current.included }))
        }
        onShowOnPage={() => onShowOnPage(index)}
        onCrop={() =>
          openCropScreen({
            imageUri: photo.originalUri,
            imageSize: photo.originalSize,
            crop: photo.crop,
            onDone: (crop) =>
              changeEntry(index, (current) => ({ ...current, photo: applyCrop(photo, crop) })),
          })
        }
      />
      <TextBox
        // The list reuses cells. A new input keeps the keyboard from typing into another person.
        key={index}
        ref={inputRef}
        aria-label={strings.review.formatNameLabel(index + 1)}
        placeholder={strings.review.namePlaceholder}
        value={name}
        onChangeText={(text) => changeEntry(index, (current) => renameEntry(current, text))}
        onBlur={refreshMatches}
        onSubmitEditing={() => onSubmitName(index)}
        multiline
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
      />
    </View>
  );
});
