import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DateTimeField,
  type ChoiceOption,
  type TextControlProps,
} from '../../../shared/components';

/** Edits a form value that is an ISO timestamp, or "" for none. */
export function ObservedAtField<Values extends FieldValues, Output>(
  props: TextControlProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('stewardship');
  const { field } = useController(props);
  return (
    <DateTimeField
      label={t('observed')}
      hasTime
      value={field.value ? new Date(field.value) : null}
      onChange={date => field.onChange(date.toISOString())}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Output>({
  label,
  options,
  ...controlProps
}: TextControlProps<Values, Output> & {
  label: string;
  options: Array<ChoiceOption<string>>;
}): ReactElement {
  const { field } = useController(controlProps);
  return (
    <ChoiceField label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}
