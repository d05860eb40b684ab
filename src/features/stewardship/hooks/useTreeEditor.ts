import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  insertRecord,
  updateRecord,
  useRecordQuery,
  useRecordStore,
} from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useClock } from '../../../shared/utils/clock';
import type { EditorHeaderProps } from '../components/EditorHeader';
import {
  getTreeFormInput,
  treeFormSchema,
  type TreeFormInput,
  type TreeFormOutput,
} from '../stewardship.form';
import { listTreeSpecies } from '../stewardship.repository';
import { useRecordEditor, type EditorTarget } from './useRecordEditor';

export interface TreeFormProps extends EditorTarget<'trees'> {
  /** Initial values that carry over from the previous tree. */
  carriedValues: Partial<TreeFormInput>;
  onAddAnother(carriedValues: Partial<TreeFormInput>): void;
}

interface TreeEditor {
  form: UseFormReturn<TreeFormInput, unknown, TreeFormOutput>;
  headerProps: EditorHeaderProps;
  speciesSuggestions: string[] | undefined;
  saveAndClose(): Promise<void>;
  saveAndAddAnother(): Promise<void>;
}

export function useTreeEditor({
  carriedValues,
  onAddAnother,
  ...target
}: TreeFormProps): TreeEditor {
  const { unitId, record } = target;
  const { t } = useTranslation('stewardship');
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showToast } = useFeedback();
  const defaultValues = { ...getTreeFormInput(record, useClock().now()), ...carriedValues };
  const { form, submitForm, headerProps } = useRecordEditor(target, treeFormSchema, defaultValues);
  const speciesQuery = useRecordQuery({
    queryKey: ['treeSpecies'],
    tables: ['trees', 'units'],
    read: listTreeSpecies,
  });

  async function saveNewTree({ point, ...content }: TreeFormOutput): Promise<void> {
    await store.write(context => insertRecord(context, 'trees', { ...content, ...point, unitId }));
  }

  async function saveEdits(
    treeId: string,
    { point, ...edits }: Partial<TreeFormOutput>,
  ): Promise<void> {
    await store.write(context =>
      updateRecord(context, 'trees', treeId, { ...edits, ...point, deleted: false }),
    );
  }

  return {
    form,
    headerProps,
    speciesSuggestions: speciesQuery.data,
    saveAndClose: () =>
      submitForm(async (values, editedValues) => {
        await (record ? saveEdits(record.id, editedValues) : saveNewTree(values));
        navigation.goBack();
      }),
    saveAndAddAnother: () =>
      submitForm(async (values, { observedAt }) => {
        await saveNewTree(values);
        // Only the species and a date that the user chose carry over.
        const { species } = values;
        onAddAnother({ ...carriedValues, species, ...(observedAt && { observedAt }) });
        showToast({ message: t('trees.saved', { species }) });
      }),
  };
}
