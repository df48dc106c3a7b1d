import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import type { DamagedDeck } from '@/domain/repositories/DeckStore';
import { DestructiveSheet } from '@/features/storage/components/DestructiveSheet';
import { strings } from '@/strings';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { deleteDeck } from '../services/deckUseCases';

export function DamagedDeckCard({ damagedDeck }: { damagedDeck: DamagedDeck }): ReactElement {
  const isLargeText = useIsLargeText();
  const [isDeleting, setIsDeleting] = useState(false);
  const { title, message } = strings.decks.damaged[damagedDeck.cause];
  return (
    <View className="rounded-card border border-statusWarningFill bg-cardBackground px-4 pt-4">
      <View className="flex-row gap-3">
        {!isLargeText && <IconTile icon="warning" tone="warning" />}
        <View className="flex-1">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {message}
          </AppText>
        </View>
      </View>
      <ActionButton
        variant="destructiveLink"
        icon="delete"
        label={strings.decks.delete}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DestructiveSheet
          title={strings.decks.damaged.deleteTitle}
          message={strings.decks.damaged.deleteMessage}
          confirmLabel={strings.common.delete}
          operation={(services) => deleteDeck(damagedDeck.deckId, services)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}
