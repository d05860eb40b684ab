import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../shared/platform/platformServices';

/**
 * Opens the dialog once per `mode`. The library's own component reopens it, and discards the
 * user's selection, whenever a callback prop changes identity.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    let isOpen = true;

    function handleClose(selectedValue?: Date): void {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (selectedValue) {
        getLatestProps().onConfirm(selectedValue);
      } else {
        getLatestProps().onCancel();
      }
    }

    const { value, timeZone } = getLatestProps();
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      onValueChange: (_event, selectedValue) => handleClose(selectedValue),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
