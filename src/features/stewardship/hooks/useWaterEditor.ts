import type { Control } from 'react-hook-form';
import { insertRecord, updateRecord, useRecordStore } from '../../../services/records';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useClock } from '../../../shared/utils/clock';
import type { EditorHeaderProps } from '../components/EditorHeader';
import {
  getWaterFormInput,
  waterFormSchema,
  type WaterFormInput,
  type WaterFormOutput,
} from '../stewardship.form';
import { useRecordEditor, type EditorTarget } from './useRecordEditor';

interface WaterEditor {
  control: Control<WaterFormInput, unknown, WaterFormOutput>;
  headerProps: EditorHeaderProps;
  saveObservation(): Promise<void>;
}

export function useWaterEditor(target: EditorTarget<'waterObservations'>): WaterEditor {
  const { table, unitId, record } = target;
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const defaultValues = getWaterFormInput(record, useClock().now());
  const { form, submitForm, headerProps } = useRecordEditor(target, waterFormSchema, defaultValues);
  return {
    control: form.control,
    headerProps,
    saveObservation: () =>
      submitForm(async (values, editedValues) => {
        await store.write(context =>
          record
            ? updateRecord(context, table, record.id, { ...editedValues, deleted: false })
            : insertRecord(context, table, { ...values, unitId }),
        );
        navigation.goBack();
      }),
  };
}
