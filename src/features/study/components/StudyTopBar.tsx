import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { TopBar } from '@/components/common/TopBar';
import { isInPlay } from '@/domain/decks/progress';
import type { StudySession } from '@/domain/schedulers/studySession';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

type StudyTopBarProps = { session: StudySession; onUndo: () => void };

export function StudyTopBar({ session, onUndo }: StudyTopBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  const text = strings.study;
  const peopleLabel =
    session.mode === 'check'
      ? text.formatRemaining(session.checkQueue.length)
      : text.formatInPlay(session.record.people.filter(isInPlay).length);
  const sessionLabel = text.formatSessionCount(session.answers.length);

  return (
    <TopBar
      exit="close"
      trailing={
        <RoundButton
          icon="undo"
          label={text.undo}
          isDisabled={!session.undoTarget}
          onPress={onUndo}
        />
      }
    >
      {isLargeText ? (
        <AppText variant="caption" color="foregroundMuted" className="text-center">
          {`${peopleLabel}\n${sessionLabel}`}
        </AppText>
      ) : (
        <View className="flex-row flex-wrap justify-center gap-2">
          <Pill icon="people" label={peopleLabel} />
          <Pill label={sessionLabel} />
        </View>
      )}
    </TopBar>
  );
}
