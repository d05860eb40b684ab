import { formatISO } from 'date-fns/formatISO';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, DateTimeField, Field, TextField } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { PhotoField } from '../../photos';
import { parseDate } from '../fieldValues';
import { getFieldUnit } from '../plans.format';
import type {
  NumberTemplateField,
  PlainTemplateField,
  SelectTemplateField,
  TemplateField,
  TextTemplateField,
} from '../templates';
import { AutosaveTextField } from './AutosaveTextField';
import { getFieldProps, type FieldEditorProps } from './fieldProps';
import { useAutosaveNumberInput } from './useAutosaveInput';
import { useInputActions } from './useDraftEditor';

type ScalarEditorProps<Field extends TemplateField, Value = string> = FieldEditorProps<Field> & {
  value: Value | null;
};

export const TextEditor = memo((props: ScalarEditorProps<TextTemplateField>): ReactElement => {
  const { field, value, isTarget } = props;
  const { saveChanges } = useInputActions();
  return (
    <AutosaveTextField
      {...getFieldProps(props)}
      format={field.format}
      example={field.example}
      autoFocus={isTarget}
      storedText={value ?? ''}
      onSave={text =>
        saveChanges(field.type === 'title' ? { title: text } : { fields: { [field.key]: text } })
      }
    />
  );
});

export const NumberEditor = memo(
  (props: ScalarEditorProps<NumberTemplateField, number>): ReactElement => {
    const { field, value, error, isTarget } = props;
    const { saveChanges } = useInputActions();
    const unit = getFieldUnit(field, useUnitPreferences());
    const input = useAutosaveNumberInput(value, { ...field, unit }, number =>
      saveChanges({ fields: { [field.key]: number } }),
    );
    return (
      <TextField
        {...getFieldProps(props)}
        {...input}
        error={input.error ?? error}
        suffix={unit?.symbol}
        keyboardType={field.isInteger ? 'number-pad' : 'decimal-pad'}
        autoFocus={isTarget}
      />
    );
  },
);

export const SelectEditor = memo((props: ScalarEditorProps<SelectTemplateField>): ReactElement => {
  const { field, value } = props;
  const { saveChanges } = useInputActions();
  return (
    <ChoiceField
      {...getFieldProps(props)}
      options={field.options.map(option => ({ value: option, label: option }))}
      value={value}
      onChange={option => saveChanges({ fields: { [field.key]: option } })}
    />
  );
});

export const DateEditor = memo((props: ScalarEditorProps<PlainTemplateField>): ReactElement => {
  const { field, value } = props;
  const { t } = useTranslation('plans');
  const { saveChanges } = useInputActions();
  const saveDate = (date: Date | null): void =>
    saveChanges({ fields: { [field.key]: date && formatISO(date, { representation: 'date' }) } });
  return (
    <>
      <DateTimeField {...getFieldProps(props)} value={parseDate(value ?? '')} onChange={saveDate} />
      {value !== null && (
        <Button
          variant="link"
          isCompact
          label={t('editor.clearDate')}
          onPress={() => saveDate(null)}
        />
      )}
    </>
  );
});

export const PhotoEditor = memo((props: ScalarEditorProps<PlainTemplateField>): ReactElement => {
  const { field, value: photoId } = props;
  const { saveChanges } = useInputActions();
  return (
    <Field {...getFieldProps(props)} hint={undefined}>
      <PhotoField
        photo={photoId === null ? null : { id: photoId }}
        prompt={field.help}
        onPick={photo => saveChanges({ fields: { [field.key]: { photoId: photo.id } } }, photo)}
        onRemove={() => saveChanges({ fields: { [field.key]: null } })}
      />
    </Field>
  );
});
