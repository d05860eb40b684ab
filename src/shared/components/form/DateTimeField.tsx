import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { usePlatform } from '../../platform/usePlatform';
import { useClock } from '../../utils/clock';
import { formatInstant } from '../../utils/date.utils';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { Field, type FieldProps } from './Field';

/** In a narrower window, the date and the time share a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

interface DateTimeFieldProps extends FieldProps {
  value: Date | null;
  /** Adds a button for the time of day. */
  hasTime?: boolean;
  timeZone?: string | null;
  onChange(value: Date): void;
}

export function DateTimeField({
  value,
  hasTime,
  timeZone,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const clock = useClock();
  const { DateTimePicker } = usePlatform();
  const [picker, setPicker] = useState<{ mode: 'date' | 'time'; value: Date } | null>(null);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS || !hasTime;
  const { label } = fieldProps;
  const dateText = value ? formatInstant(value, 'date', timeZone) : t('dateTime.chooseDate');
  const timeText = value && hasTime ? formatInstant(value, 'timeWithZone', timeZone) : null;

  function openPicker(mode: 'date' | 'time'): void {
    Keyboard.dismiss();
    setPicker({ mode, value: value ?? clock.now() });
  }

  return (
    <Field {...fieldProps}>
      <Row>
        <Button
          variant="secondary"
          isCompact
          icon={hasIcons ? 'calendar-outline' : undefined}
          label={dateText}
          accessibilityLabel={t('dateTime.changeDate', { label, value: dateText })}
          onPress={() => openPicker('date')}
          style={styles.button}
        />
        {timeText ? (
          <Button
            variant="secondary"
            isCompact
            icon={hasIcons ? 'time-outline' : undefined}
            label={timeText}
            accessibilityLabel={t('dateTime.changeTime', { label, value: timeText })}
            onPress={() => openPicker('time')}
            style={styles.button}
          />
        ) : null}
      </Row>
      {picker && (
        <DateTimePicker
          {...picker}
          timeZone={timeZone ?? undefined}
          onCancel={() => setPicker(null)}
          onConfirm={pickedValue => {
            setPicker(null);
            onChange(pickedValue);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
