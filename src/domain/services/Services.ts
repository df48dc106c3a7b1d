import type { DeviceStorage } from './DeviceStorage';
import type { FaceService } from './FaceService';
import type { ImageEditor } from './ImageEditor';
import type { MediaPicker } from './MediaPicker';
import type { PageRenderer } from './PageRenderer';
import type { SystemServices } from './SystemServices';
import type { TextService } from './TextService';
import type { DeckStore } from '../repositories/DeckStore';
import type { SettingsStore } from '../repositories/SettingsStore';

/** Everything that the app needs from its platform. Each entry point builds one. */
export type Services = {
  pageRenderer: PageRenderer;
  faceService: FaceService;
  textService: TextService;
  imageEditor: ImageEditor;
  mediaPicker: MediaPicker;
  system: SystemServices;
  storage: DeviceStorage;
  deckStore: DeckStore;
  settingsStore: SettingsStore;
  /** How long the engines may work on one page of an import. */
  pageTimeoutMs: number;
};
