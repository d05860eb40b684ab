import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '../../src/shared/components';
import type { DateTimePickerProps } from '../../src/shared/platform/platformServices';
import { formatLocalIso } from '../../src/shared/utils/date.utils';

const INPUT_STYLE = { font: '20px sans-serif', padding: 12, colorScheme: 'light dark' };

export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const initialLocalIso = formatLocalIso(value, timeZone);
  const [parts, setParts] = useState({
    date: initialLocalIso.slice(0, 10),
    time: initialLocalIso.slice(11, 16),
  });
  const title = mode === 'date' ? 'Pick a date' : 'Pick a time';

  function confirmValue(): void {
    const shiftMs = Date.parse(`${parts.date}T${parts.time}Z`) - Date.parse(`${initialLocalIso}Z`);
    onConfirm(new Date(value.getTime() + shiftMs));
  }

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={event => setParts({ ...parts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
      <Button label={t('done')} isDisabled={parts[mode] === ''} onPress={confirmValue} />
    </BottomSheet>
  );
}
