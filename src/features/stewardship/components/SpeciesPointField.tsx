import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  ListGroup,
  ListRow,
  LocationField,
  SectionCaption,
} from '../../../shared/components';
import { formatLocationAccuracy } from '../../../shared/utils/format.utils';
import type { SpeciesEditor } from '../hooks/useSpeciesEditor';

interface SpeciesPointFieldProps {
  control: SpeciesEditor['form']['control'];
  accuracyMeters: number | null;
}

/** One row that expands to a `LocationField` when it is tapped. */
export function SpeciesPointField({
  control,
  accuracyMeters,
}: SpeciesPointFieldProps): ReactElement {
  const { t } = useTranslation(['stewardship', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const point = useWatch({ control, name: 'point' });
  if (isExpanded) {
    return (
      <>
        <SectionCaption title={t('point')} />
        <LocationField control={control} name="point" />
      </>
    );
  }
  const subtitle =
    accuracyMeters === null
      ? t(point ? 'changePoint' : 'addPointHint')
      : formatLocationAccuracy(accuracyMeters);
  return (
    <ListGroup>
      <ListRow
        leading={<Icon name="location" color="primary" />}
        title={point || t('addPoint')}
        subtitle={subtitle}
        onPress={() => setIsExpanded(true)}
      />
    </ListGroup>
  );
}
