import type { TextService } from '@/domain/services/TextService';
import { PageVision } from '@modules/page-vision';

import { clipToImage } from './clipToImage';

export const textService: TextService = {
  async readText(imageUri) {
    return clipToImage(await PageVision.readText(imageUri));
  },
};
