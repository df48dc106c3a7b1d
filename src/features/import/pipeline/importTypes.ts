import type { ImportProgress } from '@/domain/entities/rosterImport';
import type { Services } from '@/domain/services/Services';

export type ImportServices = Pick<
  Services,
  'pageRenderer' | 'faceService' | 'textService' | 'imageEditor' | 'pageTimeoutMs'
> & {
  storage: Pick<
    Services['storage'],
    'getFileSize' | 'readFileHeader' | 'getFreeSpace' | 'deleteCacheFile'
  >;
  system: Pick<
    Services['system'],
    'acquireWakeLock' | 'getBackgroundCount' | 'waitUntilForeground'
  >;
};

export type ImportOptions = {
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
};
