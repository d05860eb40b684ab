import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TREE_CONDITIONS, WATER_TYPES } from '../../../services/records';
import {
  ChoiceField,
  DateTimeField,
  Field,
  SegmentedControl,
  type TextControlProps,
} from '../../../shared/components';
import type {
  TreeFormInput,
  TreeFormOutput,
  WaterFormInput,
  WaterFormOutput,
} from '../stewardship.form';
import { formatTreeCondition, formatWaterType } from '../stewardship.format';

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

export function TreeConditionField({
  control,
}: {
  control: Control<TreeFormInput, unknown, TreeFormOutput>;
}): ReactElement {
  const { t } = useTranslation('stewardship');
  const { field } = useController({ control, name: 'condition' });
  return (
    <Field label={t('trees.condition')}>
      <SegmentedControl
        accessibilityLabel={t('trees.condition')}
        options={TREE_CONDITIONS.map(value => ({ value, label: formatTreeCondition(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function WaterTypeField({
  control,
}: {
  control: Control<WaterFormInput, unknown, WaterFormOutput>;
}): ReactElement {
  const { t } = useTranslation('stewardship');
  const { field } = useController({ control, name: 'type' });
  return (
    <ChoiceField
      label={t('waterObservations.type')}
      options={WATER_TYPES.map(value => ({ value, label: formatWaterType(value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
