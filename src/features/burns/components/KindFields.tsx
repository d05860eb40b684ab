import type { ReactElement } from 'react';
import { useController, useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  FIRE_TYPES,
  FLAME_LENGTHS,
  NOTIFICATION_OUTCOMES,
  ROAD_VISIBILITIES,
} from '../../../services/records';
import { ChoiceField, Field, FormTextField, type ChoiceOption } from '../../../shared/components';
import { COMPASS_DIRECTIONS } from '../../../shared/utils/compass.utils';
import type { EntryFormControl, EntryFormInput } from '../logEntries.form';
import { ChecklistInput } from './ChecklistInput';

interface KindFieldsProps {
  control: EntryFormControl;
}

interface QuickChoiceProps extends KindFieldsProps {
  name: FieldPath<EntryFormInput>;
  label: string;
  options: Array<ChoiceOption<unknown>>;
  chipStyle?: StyleProp<ViewStyle>;
}

function QuickChoice({ control, name, ...choiceProps }: QuickChoiceProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      isLarge
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
      {...choiceProps}
    />
  );
}

export function BehaviorFields({ control }: KindFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries', { keyPrefix: 'behavior' });
  return (
    <>
      <QuickChoice
        control={control}
        name="behavior.fireType"
        label={t('fireType')}
        options={FIRE_TYPES.map(value => ({ value, label: t(`fireTypes.${value}`) }))}
      />
      <QuickChoice
        control={control}
        name="behavior.flameLength"
        label={t('flameLength')}
        options={FLAME_LENGTHS.map(value => ({ value, label: t(`flameLengths.${value}`) }))}
      />
    </>
  );
}

export function SmokeFields({ control }: KindFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries', { keyPrefix: 'smoke' });
  return (
    <>
      <QuickChoice
        control={control}
        name="smoke.direction"
        label={t('direction')}
        options={COMPASS_DIRECTIONS.map(value => ({ value, label: value }))}
        chipStyle={styles.directionChip}
      />
      <QuickChoice
        control={control}
        name="smoke.roadVisibility"
        label={t('roadVisibility')}
        options={ROAD_VISIBILITIES.map(value => ({ value, label: t(`visibilities.${value}`) }))}
      />
      <QuickChoice
        control={control}
        name="smoke.hasComplaints"
        label={t('complaintsLabel')}
        options={[false, true].map(value => ({ value, label: t(`complaints.${value}`) }))}
      />
    </>
  );
}

export function ChecklistFields({ control }: KindFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const { field, fieldState } = useController({ control, name: 'checklist' });
  return (
    <Field label={t('kinds.checklist')} error={fieldState.error?.message}>
      <ChecklistInput items={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function NotificationFields({ control }: KindFieldsProps): ReactElement {
  const { t } = useTranslation('logEntries', { keyPrefix: 'notification' });
  const outcome = useWatch({ control, name: 'notification.outcome' });
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormTextField name="notification.contactName" label={t('contact')} {...nameProps} />
      <QuickChoice
        control={control}
        name="notification.outcome"
        label={t('outcome')}
        options={NOTIFICATION_OUTCOMES.map(value => ({ value, label: t(`outcomes.${value}`) }))}
      />
      {outcome === 'reached' && (
        <FormTextField
          name="notification.personReached"
          label={t('personReached')}
          isOptional
          {...nameProps}
        />
      )}
      <FormTextField name="notification.contactRole" label={t('role')} isOptional {...nameProps} />
      <FormTextField
        control={control}
        name="notification.phone"
        label={t('phone')}
        isOptional
        keyboardType="phone-pad"
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Two rows of four.
  directionChip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 },
});
