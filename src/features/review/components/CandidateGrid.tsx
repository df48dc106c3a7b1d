import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { strings } from '@/strings';
import { SCREEN_PADDING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/useIsLargeText';

import type { ReviewStore } from '../createReviewStore';
import { CandidateCell } from './CandidateCell';

/** Half of the gap between two cells. */
const CELL_PADDING = 6;

/** Taller than a row, so that the row after the focused one is always mounted. */
const DRAW_DISTANCE = 400;

type CandidateGridProps = {
  store: ReviewStore;
  onShowOnPage: (index: number) => void;
  /** Shown above the cells. */
  children: ReactNode;
};

export function CandidateGrid({ store, onShowOnPage, children }: CandidateGridProps): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const columnCount = useIsLargeText() ? 1 : 2;
  const visibleIndexes = useStore(store, (state) => state.visibleIndexes);
  const filter = useStore(store, (state) => state.filter);

  // A new filter, or a person added from the page, is seen from the top.
  useEffect(() => listRef.current?.scrollToTop(), [visibleIndexes]);

  const focusNextName = useCallback(
    (index: number) => {
      const state = store.getState();
      const nextIndex = state.visibleIndexes[state.visibleIndexes.indexOf(index) + 1];
      if (nextIndex === undefined) return Keyboard.dismiss();
      // The scroll view brings the focused field above the keyboard.
      state.requestFocus(nextIndex);
    },
    [store],
  );

  return (
    <FlashList
      ref={listRef}
      data={visibleIndexes}
      keyExtractor={String}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item }) => (
        <View className="flex-1" style={{ padding: CELL_PADDING }}>
          <CandidateCell
            store={store}
            index={item}
            onShowOnPage={onShowOnPage}
            onSubmitName={focusNextName}
          />
        </View>
      )}
      renderScrollComponent={FormScrollView}
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING - CELL_PADDING,
        paddingBottom: CELL_PADDING,
      }}
      ListHeaderComponent={
        <View className="gap-3" style={{ padding: CELL_PADDING }}>
          {children}
        </View>
      }
      ListEmptyComponent={
        <AppText color="foregroundMuted" className="py-12 text-center">
          {strings.review.emptyFilters[filter]}
        </AppText>
      }
    />
  );
}
