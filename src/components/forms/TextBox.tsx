import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/theme/ThemeScope';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'className'> & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** An outlined input for one line of text. With `multiline`, that line wraps. */
export function TextBox({
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? 'border-accent' : 'border-outline';
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-field border bg-screenBackground ${isInvalid ? 'border-statusError' : idleBorderClass}`}
    >
      {leading}
      <TextInput
        className="min-w-0 flex-1 px-3 py-3 font-medium text-[16px] text-foreground"
        placeholderTextColor={usePalette().foregroundMuted}
        // Keyboards would replace unusual names with dictionary words.
        autoCorrect={false}
        autoComplete="off"
        scrollEnabled={false}
        // The return key submits a multiline input too. A `submitBehavior` overrides this.
        blurOnSubmit
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
