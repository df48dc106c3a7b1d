import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { OptionRow } from '@/components/common/OptionRow';
import { RoundButton } from '@/components/common/RoundButton';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import { getAddPersonHref, getStudyHref } from '@/constants/hrefs';
import type { DeckRecord } from '@/domain/entities/deck';
import { useStartImport } from '@/features/import/hooks/useStartImport';
import { DeckLoader } from '@/features/storage/components/DeckLoader';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { DeckMenuSheet } from '../components/DeckMenuSheet';
import { MasteryCard } from '../components/MasteryCard';
import { PeopleList } from '../components/PeopleList';

export function DeckScreen(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <DeckLoader deckId={deckId}>{(record) => <DeckContent record={record} />}</DeckLoader>;
}

function DeckContent({ record }: { record: DeckRecord }): ReactElement {
  const { deck, people } = record;
  const isEmpty = people.length === 0;
  const isLargeText = useIsLargeText();
  const closeScreen = useCloseScreen();
  const startImport = useStartImport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const addPersonButton = (
    <ActionButton
      variant={isEmpty ? 'filled' : 'outlined'}
      icon="addPerson"
      label={strings.deck.addPerson}
      onPress={() => router.navigate(getAddPersonHref(deck.id))}
    />
  );
  const studyButton = (
    <ActionButton
      variant={isEmpty ? 'outlined' : 'filled'}
      icon="study"
      label={strings.deck.study}
      onPress={() => router.navigate(getStudyHref(deck.id))}
    />
  );
  const mainButton = isEmpty ? addPersonButton : studyButton;

  return (
    <ScreenFrame>
      <TopBar
        title={isLargeText && !isEmpty ? undefined : deck.name}
        subtitle={strings.common.formatPeople(people.length)}
        trailing={
          <RoundButton
            icon="menu"
            label={strings.common.moreActions}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isEmpty ? (
        <StatusMessage icon="people" {...strings.deck.empty}>
          <ActionButton
            variant="link"
            icon="importPdf"
            label={strings.deck.addFromPdf}
            onPress={() => startImport(deck.id)}
          />
        </StatusMessage>
      ) : (
        <PeopleList people={people}>
          {/* A long name would fill the fixed top bar, so at large text sizes it scrolls. */}
          {isLargeText && (
            <AppText role="heading" variant="heading">
              {deck.name}
            </AppText>
          )}
          <MasteryCard record={record} />
          {isLargeText && <View>{addPersonButton}</View>}
        </PeopleList>
      )}
      <ScreenFooter>
        {isLargeText ? (
          mainButton
        ) : (
          <ButtonRow>
            {addPersonButton}
            {studyButton}
          </ButtonRow>
        )}
      </ScreenFooter>
      {isMenuOpen && (
        <DeckMenuSheet record={record} onClose={() => setIsMenuOpen(false)} onDeleted={closeScreen}>
          <OptionRow
            icon="checkEveryone"
            title={strings.deck.checkEveryone}
            detail={strings.deck.checkEveryoneDetail}
            onPress={() => {
              setIsMenuOpen(false);
              router.navigate(getStudyHref(deck.id, 'check'));
            }}
          />
          <OptionRow
            icon="update"
            title={strings.deck.updateFromPdf}
            detail={strings.deck.updateFromPdfDetail}
            onPress={() => {
              setIsMenuOpen(false);
              startImport(deck.id);
            }}
          />
        </DeckMenuSheet>
      )}
    </ScreenFrame>
  );
}
