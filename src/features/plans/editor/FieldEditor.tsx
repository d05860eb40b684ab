import type { ReactElement } from 'react';
import type { Plan } from '../../../services/records';
import { getNumberValue, getPhotoId, getTextValue } from '../fieldValues';
import { formatDirections } from '../prescription/prescription.format';
import { getRxLimits } from '../prescription/prescription.rules';
import type { TemplateField } from '../templates';
import type { FieldEditorProps } from './fieldProps';
import { ListEditor } from './ListEditor';
import { RxRangeEditor } from './RxRangeEditor';
import { DateEditor, NumberEditor, PhotoEditor, SelectEditor, TextEditor } from './ScalarEditors';
import { DirectionsEditor, WindHeightEditor } from './WindEditors';

/** Passes each memoized editor only its own value, so that saving one field renders no other. */
export function FieldEditor({
  plan,
  field,
  ...props
}: FieldEditorProps<TemplateField> & { plan: Plan }): ReactElement {
  const value = plan.fields[field.key];
  switch (field.type) {
    case 'title':
      return <TextEditor {...props} field={field} value={plan.title} />;
    case 'text':
      return <TextEditor {...props} field={field} value={getTextValue(value)} />;
    case 'number':
      return <NumberEditor {...props} field={field} value={getNumberValue(value)} />;
    case 'select':
      return <SelectEditor {...props} field={field} value={getTextValue(value)} />;
    case 'date':
      return <DateEditor {...props} field={field} value={getTextValue(value)} />;
    case 'photo':
      return <PhotoEditor {...props} field={field} value={getPhotoId(value)} />;
    case 'list':
      return <ListEditor {...props} field={field} value={value} />;
    case 'directions':
      return <DirectionsEditor {...props} field={field} storedText={getTextValue(value) ?? ''} />;
    case 'rx_directions':
      return (
        <DirectionsEditor {...props} field={field} storedText={formatDirections(plan.rxWindDirs)} />
      );
    case 'rx_range':
      return <RxRangeEditor {...props} field={field} {...getRxLimits(plan, field.parameter)} />;
    case 'rx_wind_height':
      return <WindHeightEditor {...props} field={field} value={plan.rxWindHeight} />;
  }
}
