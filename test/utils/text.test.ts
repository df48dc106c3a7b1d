import { collapseWhitespace, foldText, truncateText } from '@/utils/text';

it('collapseWhitespace leaves single spaces between words', () => {
  expect(collapseWhitespace(' Ada\n\t\u00a0Okafor ')).toBe('Ada Okafor');
});

it.each([
  ['José NÚÑEZ', 'jose nunez'],
  ['Søren Łukasz Weiß', 'soren lukasz weiss'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['O’Connor', "o'connor"],
  ['山田', '山田'],
])('foldText turns "%s" into "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it('truncateText does not split a surrogate pair', () => {
  expect(truncateText('a𠮷𠮷', 2)).toBe('a𠮷');
});
