import { useWatch, type Control } from 'react-hook-form';
import { updateRecord, useRecordQuery, useRecordStore, type Unit } from '../../../services/records';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import {
  getUnitFormInput,
  unitFormSchema,
  type UnitFormInput,
  type UnitFormOutput,
} from '../units.form';
import { createUnit, listClientNames } from '../units.repository';
import { suggestStateNames } from '../units.rules';

interface UnitEditor {
  control: Control<UnitFormInput, unknown, UnitFormOutput>;
  stateSuggestions: string[];
  clientSuggestions: string[] | undefined;
  focusField(name: keyof UnitFormInput): void;
  saveUnit(): Promise<void>;
}

/** Edits `unit`, or creates one if it is null. */
export function useUnitEditor(unit: Unit | null): UnitEditor {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { form, submitForm } = useEditorForm(unitFormSchema, getUnitFormInput(unit));
  const typedState = useWatch({ control: form.control, name: 'state' });
  const clientNames = useRecordQuery({
    queryKey: ['clientNames'],
    tables: ['units'],
    read: listClientNames,
  });

  async function saveNewUnit({ point, ...content }: UnitFormOutput): Promise<void> {
    await store.write(context => createUnit(context, { ...content, ...point }));
  }

  async function saveEdits(
    unitId: string,
    { point, ...edits }: Partial<UnitFormOutput>,
  ): Promise<void> {
    // Saving restores a unit that another device deleted while this form was open.
    const changes = { ...edits, ...point, deleted: false };
    await store.write(context => updateRecord(context, 'units', unitId, changes));
  }

  return {
    control: form.control,
    stateSuggestions: suggestStateNames(typedState),
    clientSuggestions: clientNames.data,
    focusField: form.setFocus,
    saveUnit: () =>
      submitForm(async (values, editedValues) => {
        await (unit ? saveEdits(unit.id, editedValues) : saveNewUnit(values));
        navigation.goBack();
      }),
  };
}
