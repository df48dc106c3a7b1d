import type { Rect } from '../entities/geometry';

export interface FaceService {
  /** Returns one rectangle per face, normalized to the image, which must be upright. */
  detectFaces(imageUri: string): Promise<Rect[]>;
}
