import type { FaceService } from '@/domain/services/FaceService';
import { PageVision } from '@modules/page-vision';

import { clipToImage } from './clipToImage';

export const faceService: FaceService = {
  async detectFaces(imageUri) {
    return clipToImage(await PageVision.detectFaces(imageUri));
  },
};
