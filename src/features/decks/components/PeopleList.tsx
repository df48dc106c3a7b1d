import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormScrollView } from '@/components/forms/FormScrollView';
import { SearchBox } from '@/components/forms/SearchBox';
import { searchPeople } from '@/domain/decks/search';
import type { Person } from '@/domain/entities/person';
import { getIntroductionQueue } from '@/domain/schedulers/introductions';
import { strings } from '@/strings';
import { SCREEN_PADDING } from '@/theme/tokens';

import { PersonRow } from './PersonRow';

type PeopleListProps = {
  people: Person[];
  /** Shown above the search field. */
  children: ReactNode;
};

export function PeopleList({ people, children }: PeopleListProps): ReactElement {
  const listRef = useRef<FlashListRef<Person>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingPeople = useMemo(
    () => searchPeople(people, deferredQuery),
    [people, deferredQuery],
  );
  const nextPersonId = useMemo(() => getIntroductionQueue(people)[0]?.id, [people]);

  return (
    <FlashList
      ref={listRef}
      data={matchingPeople}
      keyExtractor={(person) => person.id}
      renderItem={({ item }) => <PersonRow person={item} isNext={item.id === nextPersonId} />}
      renderScrollComponent={FormScrollView}
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      ListHeaderComponent={
        <View className="gap-3 pb-2 pt-1">
          {/* While the user searches, the matches need the room above the keyboard. */}
          {query === '' && children}
          <SearchBox
            label={strings.deck.search}
            clearLabel={strings.deck.clearSearch}
            query={query}
            onChange={(text) => {
              setQuery(text);
              listRef.current?.scrollToTop();
            }}
          />
        </View>
      }
      ListEmptyComponent={
        <AppText color="foregroundMuted" className="py-8 text-center">
          {strings.deck.formatNoMatch(deferredQuery.trim())}
        </AppText>
      }
    />
  );
}
