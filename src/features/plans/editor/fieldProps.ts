import type { FieldProps } from '../../../shared/components';
import type { TemplateField } from '../templates';

export interface FieldEditorProps<Field extends TemplateField> {
  field: Field;
  /** The reason that this field prevents finalizing. */
  error: string | undefined;
  /** True for the field that the user came to fix. */
  isTarget: boolean;
}

export function getFieldProps({ field, error }: FieldEditorProps<TemplateField>): FieldProps {
  return { label: field.label, isOptional: field.isOptional, hint: field.help, error };
}
