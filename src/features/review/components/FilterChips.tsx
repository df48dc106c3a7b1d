import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { FILTER_PREDICATES, type ReviewFilter } from '@/domain/review/reviewEntry';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';

export function FilterChips({
  store,
  isUpdate,
}: {
  store: ReviewStore;
  isUpdate: boolean;
}): ReactElement {
  return (
    <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
      <FilterChip store={store} filter="all" />
      {isUpdate && <FilterChip store={store} filter="added" />}
      <FilterChip store={store} filter="toCheck" />
      <FilterChip store={store} filter="leftOut" />
    </View>
  );
}

function FilterChip({ store, filter }: { store: ReviewStore; filter: ReviewFilter }): ReactElement {
  const isSelected = useStore(store, (state) => state.filter === filter);
  const count = useStore(store, (state) => state.entries.filter(FILTER_PREDICATES[filter]).length);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => store.getState().selectFilter(filter)}
      className="min-h-11 justify-center py-1 active:opacity-60"
    >
      <View
        className={`rounded-full border px-3 py-[7px] ${isSelected ? 'border-foreground bg-foreground' : 'border-outline'}`}
      >
        <AppText variant="label" color={isSelected ? 'screenBackground' : 'foregroundMuted'}>
          {`${strings.review.filters[filter]} ${count}`}
        </AppText>
      </View>
    </Pressable>
  );
}
