import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/components/common/Sheet';
import type { Person } from '@/domain/entities/person';
import type { SessionSummary } from '@/domain/schedulers/sessionSummary';
import { Thumbnail } from '@/features/people/components/Thumbnail';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

const text = strings.study.summary;

type SummarySheetProps = { summary: SessionSummary; onClose: () => void };

export function SummarySheet({ summary, onClose }: SummarySheetProps): ReactElement {
  const rowClass = useIsLargeText() ? 'gap-2' : 'flex-row gap-3';
  return (
    <Sheet title={text.title} onClose={onClose}>
      <View className={rowClass}>
        <FigureTile
          value={`${summary.answerCount}`}
          label={text.formatCardsLabel(summary.answerCount)}
        />
        <FigureTile value={`${summary.correctPercent}%`} label={text.right} />
        <FigureTile value={`+${summary.newlyKnownCount}`} label={text.known} />
      </View>
      {summary.missedPeople.length > 0 && (
        <>
          <AppText role="heading" variant="label" className="pt-1">
            {text.missed}
          </AppText>
          <View className={rowClass}>
            {summary.missedPeople.map((person) => (
              <MissedPerson key={person.id} person={person} />
            ))}
          </View>
        </>
      )}
      <View className="pt-2">
        <ActionButton label={strings.common.done} onPress={onClose} />
      </View>
    </Sheet>
  );
}

function FigureTile({ value, label }: { value: string; label: string }): ReactElement {
  const layoutClass = useIsLargeText() ? 'flex-row flex-wrap items-baseline gap-x-3' : 'flex-1';
  return (
    <View
      accessible
      aria-label={`${value} ${label}`}
      className={`rounded-card border border-outline bg-cardBackground p-3 ${layoutClass}`}
    >
      <AppText variant="title">{value}</AppText>
      <AppText variant="detail" color="foregroundMuted">
        {label}
      </AppText>
    </View>
  );
}

function MissedPerson({ person }: { person: Person }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'flex-row items-center gap-3' : 'w-[31%] shrink gap-1.5'}>
      <Thumbnail person={person} className={`rounded-card ${isLargeText ? 'w-16' : 'w-full'}`} />
      <AppText variant="label" className={isLargeText ? 'flex-1' : 'text-center'}>
        {person.name}
      </AppText>
    </View>
  );
}
