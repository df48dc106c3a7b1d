import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { getMastery } from '@/domain/decks/progress';
import type { DeckRecord } from '@/domain/entities/deck';
import { DestructiveSheet } from '@/features/storage/components/DestructiveSheet';
import { strings } from '@/strings';

import { MasteryBar } from './MasteryBar';
import { RenameDeckSheet } from './RenameDeckSheet';
import { resetProgress } from '../services/deckUseCases';

export function MasteryCard({ record: { deck, people } }: { record: DeckRecord }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'rename' | 'reset' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const mastery = getMastery(people);
  const { knownCount, inPlayCount, includedCount } = mastery;

  return (
    <View className="gap-3 rounded-card border border-outline bg-cardBackground px-4 pt-3">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="display">{knownCount}</AppText>
        <AppText color="foregroundMuted">{strings.deck.formatKnownOf(includedCount)}</AppText>
      </View>
      <MasteryBar mastery={mastery} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem
          colorClass="bg-statusSuccessFill"
          label={strings.deck.formatKnown(knownCount)}
        />
        <LegendItem
          colorClass="bg-accent"
          label={strings.deck.formatLearning(inPlayCount - knownCount)}
        />
        <LegendItem
          colorClass="bg-outline"
          label={strings.deck.formatToMeet(includedCount - inPlayCount)}
        />
      </View>
      <View className="flex-row flex-wrap border-t border-outline">
        <ActionButton
          variant="link"
          icon="edit"
          label={strings.decks.rename}
          onPress={() => setOpenSheet('rename')}
        />
        <ActionButton
          variant="link"
          icon="reset"
          label={strings.deck.reset}
          onPress={() => setOpenSheet('reset')}
        />
      </View>
      {openSheet === 'rename' && <RenameDeckSheet deck={deck} onClose={closeSheet} />}
      {openSheet === 'reset' && (
        <DestructiveSheet
          icon="reset"
          title={strings.deck.resetTitle}
          message={strings.deck.resetMessage}
          confirmLabel={strings.deck.resetConfirm}
          operation={(services) => resetProgress(deck.id, services)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function LegendItem({ colorClass, label }: { colorClass: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${colorClass}`} />
      <AppText variant="detail" color="foregroundMuted">
        {label}
      </AppText>
    </View>
  );
}
