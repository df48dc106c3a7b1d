import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { clearTemporaryFiles } from '../services/clearTemporaryFiles';

/** For a screen that creates temporary files: it deletes them however the screen is left. */
export function useClearCacheOnUnmount(): void {
  const services = useServices();
  useEffect(() => () => void clearTemporaryFiles(services), [services]);
}
