import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ListSheet } from '@/components/common/ListSheet';
import { OptionRow } from '@/components/common/OptionRow';
import { Thumbnail } from '@/features/people/components/Thumbnail';
import { strings } from '@/strings';

import type { ReviewStore } from '../createReviewStore';
import { NoticeRow } from './NoticeRow';

const text = strings.review.unlisted;

/** Update from PDF: lists the imported people whom the newer roster does not name. */
export function UnlistedPeopleNotice({ store }: { store: ReviewStore }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const unlistedPeople = useStore(store, (state) => state.unlistedPeople);
  const excludedIds = useStore(store, (state) => state.excludedIds);
  if (unlistedPeople.length === 0) return null;

  const excludedCount = unlistedPeople.filter(({ id }) => excludedIds.includes(id)).length;
  const lines = [text.formatNotice(unlistedPeople.length)];
  if (excludedCount > 0) lines.push(text.formatExcluded(excludedCount));

  return (
    <>
      <NoticeRow icon="personMissing" tone="accent" lines={lines} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListSheet
          title={text.title}
          message={text.message}
          items={unlistedPeople}
          renderItem={(person) => (
            <OptionRow
              leading={<Thumbnail person={person} className="w-11 rounded-field" />}
              title={person.name}
              label={text.formatExcludeLabel(person.name)}
              detail={excludedIds.includes(person.id) ? text.willBeExcluded : text.stays}
              isOn={excludedIds.includes(person.id)}
              onPress={() => store.getState().toggleExclusion(person.id)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
