import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { DOUBLE_TAP_MS } from '@/constants/timing';
import { isAwaitingIntroduction } from '@/domain/decks/progress';
import { isReadyForNewFace } from '@/domain/schedulers/introductions';
import type { StudySession } from '@/domain/schedulers/studySession';
import { useIsElapsed } from '@/hooks/useIsElapsed';
import { strings } from '@/strings';

import type { StudyActions } from '../hooks/useStudySession';

const text = strings.study;

type StudyControlsProps = { session: StudySession; actions: StudyActions };

export function StudyControls({ session, actions }: StudyControlsProps): ReactElement {
  // The buttons replace each other in place, so a double tap would otherwise press two of them.
  const isLocked = !useIsElapsed(DOUBLE_TAP_MS, session);
  const { people } = session.record;
  const isAddFaceSuggested = isReadyForNewFace(people);

  const renderMainControl = (): ReactElement => {
    if (session.card?.kind === 'introduction') {
      return (
        <ActionButton
          label={text.gotIt}
          isLocked={isLocked}
          onPress={actions.acknowledgeIntroduction}
        />
      );
    }
    if (!session.isRevealed) {
      return (
        <ActionButton label={text.showName} isLocked={isLocked} onPress={actions.revealName} />
      );
    }
    return (
      <ButtonRow>
        <ActionButton
          variant="error"
          icon="close"
          label={text.wrong}
          isLocked={isLocked}
          onPress={() => actions.answerCard(false)}
        />
        <ActionButton
          variant="success"
          icon="confirm"
          label={text.right}
          isLocked={isLocked}
          onPress={() => actions.answerCard(true)}
        />
      </ButtonRow>
    );
  };

  return (
    <ScreenFooter hasDivider={false}>
      {renderMainControl()}
      {session.mode === 'learn' && (
        <ActionButton
          variant={isAddFaceSuggested ? 'highlighted' : 'tinted'}
          icon={isAddFaceSuggested ? 'newFace' : 'addPerson'}
          label={text.addFace}
          hint={isAddFaceSuggested ? text.addFaceHint : undefined}
          isDisabled={!people.some(isAwaitingIntroduction)}
          isLocked={isLocked}
          onPress={actions.addFace}
        />
      )}
    </ScreenFooter>
  );
}
