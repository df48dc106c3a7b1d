import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { TextBox, type TextBoxProps } from './TextBox';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';

type FormFieldProps<Values extends FieldValues, Output> = TextBoxProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
};

/** A labelled text field of a react-hook-form form, with its error below it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...textBoxProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View className="gap-2">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        multiline
        returnKeyType="done"
        {...textBoxProps}
      />
      <ErrorText message={error?.message} />
    </View>
  );
}
