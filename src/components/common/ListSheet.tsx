import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { strings } from '@/strings';

import { ActionButton } from './ActionButton';
import { SheetFrame } from './SheetFrame';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

type ListSheetProps<Item> = SheetHeadingProps & {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  closeLabel?: string;
  onClose: () => void;
  /** Called for the scrim, a drag and Android's back button. Default: `onClose`. */
  onDismiss?: () => void;
};

/** A bottom sheet with a virtualized list. */
export function ListSheet<Item>({
  items,
  renderItem,
  closeLabel = strings.common.done,
  onClose,
  onDismiss = onClose,
  ...heading
}: ListSheetProps<Item>): ReactElement {
  return (
    <SheetFrame onClose={onDismiss}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<SheetHeading {...heading} />}
        alwaysBounceVertical={false}
        contentContainerClassName="px-5"
      />
      <View className="px-5 pb-4 pt-3">
        <ActionButton variant="outlined" label={closeLabel} onPress={onClose} />
      </View>
    </SheetFrame>
  );
}
