import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, DateTimeField, Row } from '../../../shared/components';
import type { EntryFormControl } from '../logEntries.form';

interface EntryTimeFieldProps {
  control: EntryFormControl;
  timeZone: string | null;
}

/** The entry's time, with a checkbox that confirms a date that was refused as too early. */
export function EntryTimeField({ control, timeZone }: EntryTimeFieldProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const { field: timeField, fieldState } = useController({ control, name: 'at' });
  const { field: confirmationField } = useController({ control, name: 'isDateConfirmed' });

  function changeTime(value: Date): void {
    timeField.onChange(value.toISOString());
    confirmationField.onChange(false);
  }

  return (
    <>
      <DateTimeField
        label={t('form.time')}
        hasTime
        timeZone={timeZone}
        value={new Date(timeField.value)}
        error={confirmationField.value ? undefined : fieldState.error?.message}
        onChange={changeTime}
      />
      {(fieldState.error?.type === 'early_date' || confirmationField.value) && (
        <Row>
          <Chip
            role="checkbox"
            isLarge
            label={t('form.confirmDate')}
            isSelected={confirmationField.value}
            onPress={() => confirmationField.onChange(!confirmationField.value)}
          />
        </Row>
      )}
    </>
  );
}
