import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { DeckRecord } from '@/domain/entities/deck';
import { summarizeSession } from '@/domain/schedulers/sessionSummary';
import {
  acknowledgeIntroduction,
  addFace,
  answerCard,
  resumeSession,
  revealName,
  startSession,
  type StudyMode,
  type StudySession,
  undoAnswer,
} from '@/domain/schedulers/studySession';
import type { HapticKind } from '@/domain/services/SystemServices';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useServices } from '@/hooks/useServices';

import { useProgressSaving } from './useProgressSaving';
import { useStudyNotices } from './useStudyNotices';

export type StudyActions = {
  revealName: () => void;
  answerCard: (isCorrect: boolean) => void;
  acknowledgeIntroduction: () => void;
  addFace: () => void;
  undoAnswer: () => void;
};

export function useStudySession(
  storedRecord: DeckRecord,
  mode: StudyMode,
): { session: StudySession; actions: StudyActions } {
  const { system } = useServices();
  const navigation = useNavigation();
  const { hapticsEnabled } = useSettings();
  const [session, setSession] = useState(() =>
    startSession(storedRecord, mode, () => system.getRandomNumber()),
  );
  useProgressSaving(session.record, storedRecord);

  // `storedRecord` changes when the user comes back from editing or adding a person.
  const [syncedRecord, setSyncedRecord] = useState(storedRecord);
  if (storedRecord !== syncedRecord) {
    setSyncedRecord(storedRecord);
    setSession(resumeSession(session, storedRecord, system.getRandomNumber()));
  }

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        useStudyNotices.setState({ summary: summarizeSession(session) }),
      ),
    [navigation, session],
  );

  // Only the first action on a rendered session applies, so a swipe plus a tap counts once.
  const advancedSessionsRef = useRef(new WeakSet<StudySession>());
  const advanceSession = (nextSession: StudySession, haptic?: HapticKind): void => {
    if (nextSession === session || advancedSessionsRef.current.has(session)) return;
    advancedSessionsRef.current.add(session);
    if (haptic && hapticsEnabled) system.playHaptic(haptic);
    setSession(nextSession);
  };

  const actions: StudyActions = {
    revealName: () => advanceSession(revealName(session)),
    answerCard: (isCorrect) =>
      advanceSession(
        answerCard(session, isCorrect, system.getCurrentTime(), system.getRandomNumber()),
        isCorrect ? 'correct' : 'missed',
      ),
    acknowledgeIntroduction: () =>
      advanceSession(acknowledgeIntroduction(session, system.getRandomNumber())),
    addFace: () => advanceSession(addFace(session, system.getRandomNumber()), 'selection'),
    undoAnswer: () => advanceSession(undoAnswer(session)),
  };
  return { session, actions };
}
