import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../platform/platformServices';
import { formatCoordinates } from '../../utils/coordinates.utils';
import { BottomSheet } from '../feedback/BottomSheet';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { MapFrame } from '../ui/MapFrame';

interface PinSheetProps {
  initialPin: Coordinates | null;
  onConfirm(pin: Coordinates): void;
  onClose(): void;
}

export function PinSheet({ initialPin, onConfirm, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);
  return (
    <BottomSheet title={t('location.mapTitle')} isScrollEnabled={false} onClose={onClose}>
      <MapFrame pin={pin} isInteractive onPress={setPin} />
      <Footnote>{pin ? formatCoordinates(pin) : t('location.mapHint')}</Footnote>
      <Button
        label={t('location.usePin')}
        isDisabled={!pin}
        onPress={() => pin && onConfirm(pin)}
      />
    </BottomSheet>
  );
}
