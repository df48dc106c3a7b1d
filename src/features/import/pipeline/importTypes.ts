import type { ImportProgress } from '@/domain/entities/rosterImport';
import type { Services } from '@/domain/services/Services';

export type ImportServices = Pick<
  Services,
  | 'pageRenderer'
  | 'faceService'
  | 'textService'
  | 'imageEditor'
  | 'storage'
  | 'system'
  | 'pageTimeoutMs'
>;

export type ImportOptions = {
  signal: AbortSignal;
  onProgress: (progress: ImportProgress) => void;
};
