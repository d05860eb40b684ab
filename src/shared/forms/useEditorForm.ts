import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDiscardGuard } from './useDiscardGuard';

export interface EditorForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /**
   * Validates, then runs `save`, which may navigate away. Update an existing record with
   * `editedValues`, so that a field that the user did not touch is never rewritten.
   */
  submitForm(save: (values: Output, editedValues: Partial<Output>) => Promise<void>): Promise<void>;
  /** Runs an action that leaves the screen without saving, such as a deletion. */
  runUnguarded(action: () => Promise<void>): Promise<void>;
}

interface EditorFormOptions {
  /** `defaultValues` are unsaved input, so leaving asks even if nothing was edited. */
  hasUnsavedDefaults?: boolean;
  /** Runs when the user leaves without saving. */
  onDiscard?(): void;
}

/** A form that asks before it discards changes. `defaultValues` is read once, at mount. */
export function useEditorForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  { hasUnsavedDefaults = false, onDiscard }: EditorFormOptions = {},
): EditorForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, dirtyFields } = form.formState;
  const runUnguarded = useDiscardGuard(isDirty || hasUnsavedDefaults, onDiscard);

  function pickEditedValues(values: Output): Partial<Output> {
    const editedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    return Object.fromEntries(editedEntries) as Partial<Output>;
  }

  return {
    form,
    runUnguarded,
    async submitForm(save) {
      await form.handleSubmit(values =>
        runUnguarded(() => save(values, pickEditedValues(values))),
      )();
    },
  };
}
