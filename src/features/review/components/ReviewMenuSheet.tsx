import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListSheet } from '@/components/common/ListSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { Sheet } from '@/components/common/Sheet';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';

const text = strings.review;

type ReviewMenuSheetProps = {
  store: ReviewStore;
  pageCount: number;
  onAddFromPage: (pageIndex: number) => void;
  onClose: () => void;
};

export function ReviewMenuSheet({
  store,
  pageCount,
  onAddFromPage,
  onClose,
}: ReviewMenuSheetProps): ReactElement {
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  const showsPrintedNames = useStore(store, (state) => state.showsPrintedNames);
  const selectPage = (pageIndex: number): void => {
    onClose();
    onAddFromPage(pageIndex);
  };

  if (isChoosingPage) {
    return (
      <ListSheet
        title={text.choosePage}
        items={Array.from({ length: pageCount }, (_, pageIndex) => pageIndex)}
        renderItem={(pageIndex) => (
          <OptionRow
            icon="page"
            title={text.formatPageNumber(pageIndex)}
            onPress={() => selectPage(pageIndex)}
          />
        )}
        closeLabel={strings.common.cancel}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={text.menuTitle} onClose={onClose}>
      <View>
        <OptionRow
          icon="printedText"
          title={text.printedNames}
          detail={text.printedNamesDetail}
          isOn={showsPrintedNames}
          onPress={store.getState().togglePrintedNames}
        />
        <OptionRow
          icon="addPerson"
          title={text.addMissed}
          detail={text.addMissedDetail}
          onPress={() => (pageCount === 1 ? selectPage(0) : setIsChoosingPage(true))}
        />
      </View>
    </Sheet>
  );
}
