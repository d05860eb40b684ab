import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField, type TextFieldProps } from '../../../shared/components';
import { createNameInput, createTextInput } from '../../../shared/forms';
import type { TextFormat } from '../templates';
import { useAutosaveInput } from './useAutosaveInput';

const FORMAT_PROPS: Record<TextFormat, TextInputProps> = {
  notes: { multiline: true },
  line: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
};

interface AutosaveTextFieldProps extends TextFieldProps {
  format: TextFormat;
  example: string | undefined;
  storedText: string;
  onSave(text: string | null): void;
}

export function AutosaveTextField({
  format,
  example,
  storedText,
  onSave,
  error,
  ...textFieldProps
}: AutosaveTextFieldProps): ReactElement {
  const { t } = useTranslation('plans');
  const { label } = textFieldProps;
  const input = useAutosaveInput<string | null>({
    storedText,
    createSchema: () => (format === 'notes' ? createTextInput(label) : createNameInput(label)),
    onValid: text => onSave(text || null),
  });
  return (
    <TextField
      placeholder={example && t('editor.example', { example })}
      {...FORMAT_PROPS[format]}
      {...textFieldProps}
      {...input}
      error={input.error ?? error}
    />
  );
}
