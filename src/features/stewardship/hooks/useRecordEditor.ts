import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { updateRecord, useRecordStore, type RecordRows } from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useEditorForm, type EditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useUnit } from '../../units';
import type { EditorHeaderProps } from '../components/EditorHeader';
import type { StewardshipTable } from '../stewardship.repository';

export interface EditorTarget<Table extends StewardshipTable> {
  table: Table;
  unitId: string;
  /** Null for a new record. */
  record: RecordRows[Table] | null;
}

interface RecordEditor<Input extends FieldValues, Output> extends EditorForm<Input, Output> {
  headerProps: EditorHeaderProps;
}

/** The form, the header and the deletion with Undo that the three editors share. */
export function useRecordEditor<Input extends FieldValues, Output extends FieldValues>(
  { table, unitId, record }: EditorTarget<StewardshipTable>,
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): RecordEditor<Input, Output> {
  const { t } = useTranslation(['stewardship', 'common']);
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showToast } = useFeedback();
  const { data: unit } = useUnit(unitId);
  const editorForm = useEditorForm(schema, defaultValues);

  async function deleteRecord(recordId: string): Promise<void> {
    const setDeleted = (deleted: boolean): Promise<unknown> =>
      store.write(context => updateRecord(context, table, recordId, { deleted }));
    await setDeleted(true);
    navigation.goBack();
    showToast({
      message: t(`${table}.deleted`),
      action: { label: t('common:undo'), onPress: () => setDeleted(false) },
    });
  }

  return {
    ...editorForm,
    headerProps: {
      title: t(record ? `${table}.editTitle` : `${table}.newTitle`),
      subtitle: unit?.name,
      deleteAction: record && {
        label: t(`${table}.delete`),
        onPress: () => editorForm.runUnguarded(() => deleteRecord(record.id)),
      },
    },
  };
}
