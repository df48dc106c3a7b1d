import type { DeviceStorage } from '@/domain/services/DeviceStorage';

import { cacheStorage } from './cacheStorage';
import { fileStorage } from './fileStorage';
import { recordStorage } from './recordStorage';

export const deviceStorage: DeviceStorage = { ...recordStorage, ...fileStorage, ...cacheStorage };
