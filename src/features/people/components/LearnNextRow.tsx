import type { ReactElement } from 'react';

import { ErrorText } from '@/components/common/ErrorText';
import { OptionRow } from '@/components/common/OptionRow';
import type { DeckRecord } from '@/domain/entities/deck';
import { getIntroductionQueue } from '@/domain/schedulers/introductions';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

import { prioritizePerson } from '../services/personUseCases';

type LearnNextRowProps = { record: DeckRecord; personId: string };

/** Shown for a person who is not yet introduced. It takes effect at once, without Save. */
export function LearnNextRow({ record, personId }: LearnNextRowProps): ReactElement | null {
  const action = useWriteAction(prioritizePerson);
  const queueIndex = getIntroductionQueue(record.people).findIndex(({ id }) => id === personId);
  if (queueIndex === -1) return null;

  const isNext = queueIndex === 0;
  return (
    <>
      <OptionRow
        isOutlined
        icon={isNext ? 'confirm' : 'newFace'}
        title={isNext ? strings.people.isNext : strings.people.learnNext}
        detail={isNext ? strings.people.isNextDetail : strings.people.learnNextDetail}
        isDisabled={isNext}
        onPress={() => action.run({ deckId: record.deck.id, personId })}
      />
      <ErrorText message={action.errorMessage} />
    </>
  );
}
