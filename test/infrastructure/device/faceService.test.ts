import { faceService } from '@/infrastructure/device/faceService';
import { PageVision } from '@modules/page-vision';

jest.mock('expo', () => jest.requireActual('./mocks/pageVision'));

function detectNativeFace(nativeRect) {
  jest.mocked(PageVision).detectFaces.mockResolvedValue([nativeRect]);
  return faceService.detectFaces('file:///page.jpg');
}

it('returns a face that is inside the image unchanged', async () => {
  const rect = { x: 0.25, y: 0.5, w: 0.125, h: 0.25 };

  expect(await detectNativeFace(rect)).toEqual([rect]);
});

it('clips a face that extends outside the image', async () => {
  const faces = await detectNativeFace({ x: -0.25, y: 0.75, w: 0.5, h: 0.5 });

  expect(faces).toEqual([{ x: 0, y: 0.75, w: 0.25, h: 0.25 }]);
});

it('drops a face that is wholly outside the image', async () => {
  expect(await detectNativeFace({ x: 1.25, y: 0, w: 0.25, h: 0.25 })).toEqual([]);
});
