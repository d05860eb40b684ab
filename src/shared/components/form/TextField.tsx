import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { Suggestions } from './Suggestions';

/** A keyboard with a minus sign, which the iOS decimal pad lacks. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'hasError'> {
  /** A unit shown inside the field: "ac". */
  suffix?: string;
  /** Values offered as chips while they match the typed text. */
  suggestions?: string[];
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  suffix,
  suggestions,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? suffix}
        hasError={Boolean(error)}
        trailing={
          suffix ? (
            <AppText color="textSecondary" style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null
        }
        {...inputProps}
      />
      {suggestions && (
        <Suggestions
          values={suggestions}
          typedText={inputProps.value ?? ''}
          onSelect={value => inputProps.onChangeText?.(value)}
        />
      )}
    </Field>
  );
}

/** Names a text value of a react-hook-form form. */
export interface TextControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. A failed submit focuses it, which scrolls its error into view. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: TextControlProps<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  suffix: { paddingRight: spacing.md },
});
