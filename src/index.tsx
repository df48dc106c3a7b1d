import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/domain/services/Services';
import { createSystemServices } from '@/infrastructure/device/createSystemServices';
import { deviceStorage } from '@/infrastructure/device/deviceStorage';
import { faceService } from '@/infrastructure/device/faceService';
import { imageEditor } from '@/infrastructure/device/imageEditor';
import { mediaPicker } from '@/infrastructure/device/mediaPicker';
import { pageRenderer } from '@/infrastructure/device/pageRenderer';
import { textService } from '@/infrastructure/device/textService';
import { createStores } from '@/infrastructure/stores/createStores';

const services: Services = {
  pageRenderer,
  faceService,
  textService,
  imageEditor,
  mediaPicker,
  system: createSystemServices(),
  storage: deviceStorage,
  ...createStores(deviceStorage),
  pageTimeoutMs: 10_000,
};

registerRootComponent(() => <AppRoot services={services} />);
