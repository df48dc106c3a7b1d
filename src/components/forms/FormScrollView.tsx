import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';

/** The height of a `ScreenFooter` with one button, plus a margin: a fixed and a scaled part. */
const FOOTER_PADDING = 76;
const FOOTER_TEXT_HEIGHT = 22;

/** Keeps the focused input above the keyboard and the footer that sits on it. */
export function FormScrollView(props: KeyboardAwareScrollViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_PADDING + FOOTER_TEXT_HEIGHT * fontScale}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
