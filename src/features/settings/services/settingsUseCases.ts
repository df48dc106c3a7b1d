import type { Settings } from '@/domain/entities/settings';
import type { Services } from '@/domain/services/Services';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';

export function saveSettings(settings: Settings, { settingsStore }: Services): Promise<void> {
  return settingsStore.saveSettings(settings);
}

export async function deleteAllData(services: Services): Promise<void> {
  await services.deckStore.deleteAllData();
  await clearTemporaryFiles(services);
}
