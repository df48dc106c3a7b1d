import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ListSheet } from '@/components/common/ListSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';
import { NoticeRow } from './NoticeRow';
import type { PlacementTarget } from '../hooks/usePhotoPlacement';

const text = strings.review.missing;

type MissingPeopleNoticeProps = {
  store: ReviewStore;
  failedPageIndexes: number[];
  onSelect: (target: PlacementTarget) => void;
};

/** Lists the names that have no face and the pages that failed. */
export function MissingPeopleNotice({
  store,
  failedPageIndexes,
  onSelect,
}: MissingPeopleNoticeProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const unmatchedNames = useStore(store, (state) => state.unmatchedNames);
  const targets: PlacementTarget[] = [
    ...unmatchedNames.map((name) => ({ pageIndex: name.pageIndex, name })),
    ...failedPageIndexes.map((pageIndex) => ({ pageIndex, name: null })),
  ];
  if (targets.length === 0) return null;

  const lines = [];
  if (unmatchedNames.length > 0) lines.push(text.formatNames(unmatchedNames.length));
  if (failedPageIndexes.length > 0)
    lines.push(text.formatPages(failedPageIndexes.map((index) => index + 1)));

  return (
    <>
      <NoticeRow icon="warning" tone="warning" lines={lines} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListSheet
          title={text.title}
          message={text.message}
          items={targets}
          renderItem={({ pageIndex, name }) => (
            <OptionRow
              icon={name ? 'addPerson' : 'page'}
              title={name?.nameText ?? strings.review.formatPageNumber(pageIndex)}
              detail={name ? strings.review.formatPageNumber(pageIndex) : text.pageDetail}
              onPress={() => {
                setIsOpen(false);
                onSelect({ pageIndex, name });
              }}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
