import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

type ScreenFooterProps = { hasDivider?: boolean; children: ReactNode };

/** Holds a screen's main actions above the home indicator, and above the keyboard while it is open. */
export function ScreenFooter({ hasDivider = true, children }: ScreenFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className={`gap-3 bg-screenBackground px-4 ${hasDivider ? 'border-t border-outline' : ''}`}
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + bottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
