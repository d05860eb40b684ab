import type {
  ListTemplateField,
  RxRangeTemplateField,
  TemplateField,
  TextTemplateField,
} from './template.types';

export function createNotesField(key: string, label: string, example: string): TextTemplateField {
  return { type: 'text', format: 'notes', key, label, example };
}

export function createLineField(key: string, label: string, example?: string): TextTemplateField {
  return { type: 'text', format: 'line', key, label, example };
}

export function createNameField(key: string, label: string): TextTemplateField {
  return { type: 'text', format: 'name', key, label };
}

export function createPhoneField(key: string, label: string): TextTemplateField {
  return { type: 'text', format: 'phone', key, label };
}

export function createChecklistField(
  key: string,
  label: string,
  defaultItems: string[],
): ListTemplateField {
  return {
    type: 'list',
    kind: 'checklist',
    key,
    label,
    rowLabel: 'Checklist item',
    columns: [{ key: 'item', label: 'Item', format: 'notes' }],
    defaultRows: defaultItems.map(item => ({ item })),
  };
}

export function markOptional<Field extends TemplateField>(field: Field): Field {
  return { ...field, isOptional: true };
}

export function markUnitSpecific<Field extends TemplateField>(field: Field): Field {
  return { ...field, isUnitSpecific: true };
}

export function markClientSpecific<Field extends TemplateField>(field: Field): Field {
  return { ...field, isClientSpecific: true };
}

export function requireBounds(
  field: RxRangeTemplateField,
  ...requiredBounds: RxRangeTemplateField['requiredBounds']
): RxRangeTemplateField {
  return { ...field, isOptional: false, requiredBounds };
}
