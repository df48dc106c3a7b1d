import { useEffect, useState } from 'react';

import type { Services } from '@/domain/services/Services';
import { useInterruptedPhoto } from '@/features/people/hooks/useInterruptedPhoto';
import { clearTemporaryFiles } from '@/features/storage/services/clearTemporaryFiles';
import { useServices } from '@/hooks/useServices';

/** Returns true once the last launch's temporary files are gone, so no new import can lose its own. */
export function useStartup(): boolean {
  const services = useServices();
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    void prepareCache(services).then(() => setIsStarted(true));
  }, [services]);
  return isStarted;
}

async function prepareCache(services: Services): Promise<void> {
  const photoUri = await services.mediaPicker.getInterruptedPhoto().catch(() => null);
  useInterruptedPhoto.setState({ photoUri });
  // An interrupted photo is in the cache, which is cleared after the photo is used or discarded.
  if (photoUri === null) await clearTemporaryFiles(services);
}
