import { MAX_DECK_NAME_LENGTH } from '@/constants/limits';
import { strings } from '@/strings';
import { collapseWhitespace, truncateText } from '@/utils/text';

export function deriveDeckName(fileName: string | null): string {
  const words = (fileName ?? '').replace(/\.pdf$/i, '').replaceAll('_', ' ');
  const name = truncateText(collapseWhitespace(words), MAX_DECK_NAME_LENGTH);
  return name || strings.importing.defaultDeckName;
}
