// A text input bound to a form's field.
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from './TextBox';

type Props<Values extends FieldValues, Parsed> = TextBoxProps & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...box
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      {...box}
      inputRef={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
