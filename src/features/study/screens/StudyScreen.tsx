import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusMessage } from '@/components/common/StatusMessage';
import { TopBar } from '@/components/common/TopBar';
import { getAddPersonHref, getStudyHref } from '@/constants/hrefs';
import type { DeckRecord } from '@/domain/entities/deck';
import type { StudyMode } from '@/domain/schedulers/studySession';
import { DeckLoader } from '@/features/storage/components/DeckLoader';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { strings } from '@/strings';

import { CardStage } from '../components/CardStage';
import { StudyControls } from '../components/StudyControls';
import { StudyTopBar } from '../components/StudyTopBar';
import { useStudySession } from '../hooks/useStudySession';

export function StudyScreen(): ReactElement {
  const params = useLocalSearchParams<{ deckId: string; mode?: string }>();
  const mode = params.mode === 'check' ? 'check' : 'learn';
  return (
    <DeckLoader deckId={params.deckId}>
      {(record) => <StudyContent key={`${record.deck.id}/${mode}`} record={record} mode={mode} />}
    </DeckLoader>
  );
}

function StudyContent({ record, mode }: { record: DeckRecord; mode: StudyMode }): ReactElement {
  const closeScreen = useCloseScreen();
  const { session, actions } = useStudySession(record, mode);
  const isCheckComplete = mode === 'check' && !session.card && session.answers.length > 0;

  useEffect(() => {
    if (isCheckComplete) closeScreen();
  }, [isCheckComplete, closeScreen]);

  if (!session.card) {
    return (
      <ScreenFrame>
        <TopBar exit="close" />
        {!isCheckComplete && <EmptyStudy deckId={record.deck.id} mode={mode} />}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <StudyTopBar session={session} onUndo={actions.undoAnswer} />
      <CardStage session={session} card={session.card} actions={actions} />
      <StudyControls session={session} actions={actions} />
    </ScreenFrame>
  );
}

function EmptyStudy({ deckId, mode }: { deckId: string; mode: StudyMode }): ReactElement {
  if (mode === 'check') {
    return (
      <StatusMessage icon="checkEveryone" {...strings.study.nobodyInPlay}>
        <ActionButton
          icon="study"
          label={strings.deck.study}
          onPress={() => router.replace(getStudyHref(deckId))}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage icon="people" {...strings.study.empty}>
      <ActionButton
        icon="addPerson"
        label={strings.deck.addPerson}
        onPress={() => router.navigate(getAddPersonHref(deckId))}
      />
    </StatusMessage>
  );
}
