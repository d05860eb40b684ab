import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createNumberInput, type InputSchema, type NumberInputRules } from '../../../shared/forms';
import { formatNumberInput } from '../../../shared/utils/number.utils';
import { useInputActions } from './useDraftEditor';

const NUMBER_INPUT_DECIMALS = 3;

export interface AutosaveInput {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface AutosaveNumberInput extends AutosaveInput {
  onBlur(): void;
}

interface AutosaveInputOptions<Value> {
  storedText: string;
  createSchema(): InputSchema<Value>;
  onValid(value: Value): void;
  onInvalid?(): void;
}

/** Shows `storedText` until the user types, and the typed text from then on. */
export function useAutosaveInput<Value>({
  storedText,
  createSchema,
  onValid,
  onInvalid,
}: AutosaveInputOptions<Value>): AutosaveInput {
  const { t } = useTranslation('plans');
  const { registerInvalidInput } = useInputActions();
  const [typed, setTyped] = useState<{ text: string; message?: string } | null>(null);
  const message = typed?.message;
  useEffect(() => (message ? registerInvalidInput() : undefined), [message, registerInvalidInput]);

  return {
    value: typed?.text ?? storedText,
    error: message && t('editor.invalidInput', { message }),
    onChangeText(text) {
      const result = createSchema().safeParse(text);
      setTyped({ text, message: result.error?.issues[0]?.message });
      if (result.success) {
        onValid(result.data);
      } else {
        onInvalid?.();
      }
    },
  };
}

/**
 * Invalid text restores the number that was stored before the user began typing. Otherwise an RH
 * of "150" would leave its valid prefix, 15, in the plan.
 */
export function useAutosaveNumberInput(
  storedValue: number | null,
  rules: NumberInputRules,
  saveValue: (value: number | null) => void,
): AutosaveNumberInput {
  const initialValueRef = useRef<number | null>(undefined);
  const displayValue =
    storedValue === null ? null : rules.unit?.toDisplay(storedValue) ?? storedValue;
  const input = useAutosaveInput({
    storedText: formatNumberInput(displayValue, NUMBER_INPUT_DECIMALS),
    createSchema: () => createNumberInput(rules),
    onValid(value) {
      if (initialValueRef.current === undefined) {
        initialValueRef.current = storedValue;
      }
      saveValue(value);
    },
    onInvalid() {
      if (initialValueRef.current !== undefined) {
        saveValue(initialValueRef.current);
      }
    },
  });
  return {
    ...input,
    onBlur() {
      initialValueRef.current = undefined;
    },
  };
}
