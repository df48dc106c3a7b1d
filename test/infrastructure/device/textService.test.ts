import { textService } from '@/infrastructure/device/textService';
import { PageVision } from '@modules/page-vision';

jest.mock('expo', () => jest.requireActual('./mocks/pageVision'));

function readNativeWord(nativeWord) {
  jest.mocked(PageVision).readText.mockResolvedValue([nativeWord]);
  return textService.readText('file:///page.jpg');
}

it('clips a word to the image and keeps its text and confidence', async () => {
  const word = { text: 'Adams', confidence: 0.5, x: 0.75, y: 0.5, w: 0.5, h: 0.125 };

  expect(await readNativeWord(word)).toEqual([{ ...word, w: 0.25 }]);
});

it('drops a word with an empty box', async () => {
  expect(await readNativeWord({ text: '-', confidence: 1, x: 0, y: 1, w: 0, h: 0 })).toEqual([]);
});
