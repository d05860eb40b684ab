import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WIND_HEIGHTS, type WindHeight } from '../../../services/records';
import { Card, ChoiceField, Field, Footnote } from '../../../shared/components';
import type { CompassDirection } from '../../../shared/utils/compass.utils';
import { parseDirections } from '../fieldValues';
import { formatDirections, formatSmokeDirections } from '../prescription/prescription.format';
import { WindRoseInput } from '../prescription/WindRose';
import type { PlainTemplateField } from '../templates';
import { getFieldProps, type FieldEditorProps } from './fieldProps';
import { useInputActions } from './useDraftEditor';

interface DirectionsEditorProps extends FieldEditorProps<PlainTemplateField> {
  /** As `formatDirections` writes it. */
  storedText: string;
}

export const DirectionsEditor = memo((props: DirectionsEditorProps): ReactElement => {
  const { field, storedText } = props;
  const { saveChanges } = useInputActions();
  // A second tap can arrive before the first one has been read back from the database.
  const [selection, setSelection] = useState<CompassDirection[] | null>(null);
  const directions = selection ?? parseDirections(storedText);

  function saveDirections(rxWindDirs: CompassDirection[]): void {
    setSelection(rxWindDirs);
    saveChanges(
      field.type === 'rx_directions'
        ? { rxWindDirs }
        : { fields: { [field.key]: formatDirections(rxWindDirs) } },
    );
  }

  const caption = directions.length > 0 ? formatSmokeDirections(directions) : field.help;
  return (
    <Field {...getFieldProps(props)} hint={undefined}>
      <Card>
        <WindRoseInput
          accessibilityLabel={field.label}
          directions={directions}
          isMultiSelect
          onChange={saveDirections}
        />
        {caption ? <Footnote>{caption}</Footnote> : null}
      </Card>
    </Field>
  );
});

interface WindHeightEditorProps extends FieldEditorProps<PlainTemplateField> {
  value: WindHeight | null;
}

export const WindHeightEditor = memo((props: WindHeightEditorProps): ReactElement => {
  const { t } = useTranslation('prescription');
  const { saveChanges } = useInputActions();
  return (
    <ChoiceField
      {...getFieldProps(props)}
      isOptional={false}
      options={WIND_HEIGHTS.map(value => ({ value, label: t(`windHeights.${value}.label`) }))}
      value={props.value ?? 'as_reported'}
      onChange={rxWindHeight => saveChanges({ rxWindHeight })}
    />
  );
});
