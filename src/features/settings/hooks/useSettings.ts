import { useQuery } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities/settings';
import { useServices } from '@/hooks/useServices';

/** Returns the defaults until the stored settings have loaded. */
export function useSettings(): Settings {
  const { settingsStore } = useServices();
  const { data } = useQuery({ queryKey: ['settings'], queryFn: () => settingsStore.getSettings() });
  return data ?? DEFAULT_SETTINGS;
}
