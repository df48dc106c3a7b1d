import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ErrorText } from '@/components/common/ErrorText';
import { OptionRow } from '@/components/common/OptionRow';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { TabTitle } from '@/components/common/TabTitle';
import type { DeckListing } from '@/domain/repositories/DeckStore';
import { DestructiveSheet } from '@/features/storage/components/DestructiveSheet';
import { useDeckListing } from '@/features/storage/hooks/useDeckListing';
import { useWriteAction } from '@/features/storage/hooks/useWriteAction';
import { strings } from '@/strings';

import { InfoCard } from '../components/InfoCard';
import { useSettings } from '../hooks/useSettings';
import { deleteAllData, saveSettings } from '../services/settingsUseCases';

const text = strings.settings;

export function AppSettingsScreen(): ReactElement {
  const settings = useSettings();
  const { data: listing } = useDeckListing();
  const saveAction = useWriteAction(saveSettings);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <TabTitle title={text.title} />
        <OptionRow
          isOutlined
          icon="haptics"
          title={text.haptics}
          detail={text.hapticsDetail}
          isOn={settings.hapticsEnabled}
          onPress={() => saveAction.run({ ...settings, hapticsEnabled: !settings.hapticsEnabled })}
        />
        <ErrorText message={saveAction.errorMessage} />
        <InfoCard
          icon="privacy"
          title={text.privacyTitle}
          paragraphs={[text.privacyMessage, text.backupMessage]}
        />
        <OptionRow
          isOutlined
          isDestructive
          icon="delete"
          title={text.deleteAll}
          detail={listing && formatTotals(listing)}
          onPress={() => setIsDeleting(true)}
        />
        <InfoCard icon="credits" title={text.creditsTitle} paragraphs={text.credits} />
        <AppText variant="detail" color="foregroundMuted" className="text-center">
          {text.formatVersion(Constants.expoConfig?.version ?? '')}
        </AppText>
      </ScrollView>
      {isDeleting && (
        <DestructiveSheet
          title={text.deleteAllTitle}
          message={text.deleteAllMessage}
          confirmLabel={text.deleteAllConfirm}
          operation={deleteAllData}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenFrame>
  );
}

function formatTotals({ records, damagedDecks }: DeckListing): string {
  const personCount = records.reduce((sum, { people }) => sum + people.length, 0);
  return text.formatTotals(records.length + damagedDecks.length, personCount);
}
