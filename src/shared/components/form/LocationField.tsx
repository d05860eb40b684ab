import { useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { LocationResult } from '../../platform/platformServices';
import { usePlatform } from '../../platform/usePlatform';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates.utils';
import { formatLocationAccuracy } from '../../utils/format.utils';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { MapFrame } from '../ui/MapFrame';
import { Notice } from '../ui/Notice';
import { PinSheet } from './PinSheet';
import { TextField, type TextControlProps } from './TextField';

function LocationFailure({ status }: { status: 'denied' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const settingsAction = {
    label: t('openSettings'),
    onPress: (): unknown => Linking.openSettings(),
  };
  return (
    <Notice
      icon="location"
      title={t(`location.${status}Title`)}
      message={t(MapView ? 'location.usePinOrType' : 'location.typeInstead')}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}

/** Sets a point by current location, map pin or typing. Validate its text with `pointInput`. */
export function LocationField<Values extends FieldValues, Output>(
  props: TextControlProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { location, MapView } = usePlatform();
  const { field, fieldState } = useController(props);
  const [lastResult, setLastResult] = useState<LocationResult | null>(null);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const isAwaitingLocationRef = useRef(false);
  const parsed = parseCoordinates(field.value);
  const pin = parsed.status === 'valid' ? parsed.coordinates : null;
  const hint =
    lastResult?.status === 'found' && formatCoordinates(lastResult.coordinates) === field.value
      ? formatLocationAccuracy(lastResult.accuracyMeters)
      : t('location.hint');

  function setText(text: string): void {
    // A slow GPS fix must not replace a point that the user has entered meanwhile.
    isAwaitingLocationRef.current = false;
    field.onChange(text);
  }

  async function fillCurrentLocation(): Promise<void> {
    isAwaitingLocationRef.current = true;
    const result = await location.getCurrentLocation();
    setLastResult(result);
    if (result.status === 'found' && isAwaitingLocationRef.current) {
      setText(formatCoordinates(result.coordinates));
    }
  }

  function openMap(): void {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.field}>
      {pin && <MapFrame pin={pin} />}
      <Row>
        <Button
          icon="locate"
          label={t('location.useCurrent')}
          onPress={fillCurrentLocation}
          {...buttonProps}
        />
        {MapView && (
          <Button
            icon="location-outline"
            label={t('location.placePin')}
            onPress={openMap}
            {...buttonProps}
          />
        )}
      </Row>
      {lastResult && lastResult.status !== 'found' && (
        <LocationFailure status={lastResult.status} />
      )}
      <TextField
        ref={field.ref}
        label={t('location.coordinates')}
        placeholder={t('location.placeholder')}
        isOptional
        hint={hint}
        error={fieldState.error?.message}
        autoCorrect={false}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        value={field.value}
        onChangeText={setText}
      />
      {isMapOpen && (
        <PinSheet
          initialPin={pin}
          onClose={() => setIsMapOpen(false)}
          onConfirm={coordinates => {
            setText(formatCoordinates(coordinates));
            setIsMapOpen(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  button: { flexGrow: 1 },
});
