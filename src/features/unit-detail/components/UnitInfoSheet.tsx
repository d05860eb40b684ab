import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unit } from '../../../services/records';
import { BottomSheet, Button, LabeledValue, MapFrame } from '../../../shared/components';
import { formatCoordinates, toCoordinates } from '../../../shared/utils/coordinates.utils';

interface UnitInfoSheetProps {
  unit: Unit;
  onEdit(): void;
  onClose(): void;
}

export function UnitInfoSheet({ unit, onEdit, onClose }: UnitInfoSheetProps): ReactElement {
  const { t } = useTranslation(['unitDetail', 'units']);
  const pin = toCoordinates(unit);
  return (
    <BottomSheet title={unit.name} onClose={onClose}>
      {pin && <MapFrame pin={pin} />}
      <LabeledValue
        label={t('units:centerPoint')}
        value={formatCoordinates(unit) || t('noPoint')}
      />
      {unit.notes ? <LabeledValue label={t('units:notes')} value={unit.notes} /> : null}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('edit')}
        onPress={() => {
          onClose();
          onEdit();
        }}
      />
    </BottomSheet>
  );
}
