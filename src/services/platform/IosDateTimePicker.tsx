import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, Row } from '../../shared/components';
import type { DateTimePickerProps } from '../../shared/platform/platformServices';
import { formatInstant } from '../../shared/utils/date.utils';
import { useTheme } from '../../theme';

/** The iOS picker is an inline view without buttons, so a sheet supplies Cancel and Done. */
export function IosDateTimePicker({
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet
      title={formatInstant(selectedValue, mode === 'date' ? 'date' : 'timeWithZone', timeZone)}
      isScrollEnabled={false}
      onClose={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedValue}
        timeZoneName={timeZone}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
      <Row>
        <Button variant="secondary" label={t('cancel')} onPress={onCancel} style={styles.button} />
        <Button label={t('done')} onPress={() => onConfirm(selectedValue)} style={styles.button} />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
  button: { flexGrow: 1 },
});
