import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { ImportedPhoto } from '../../../services/photos/importPhoto';
import { useRecordStore, type SpeciesSuggestion } from '../../../services/records';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useClock } from '../../../shared/utils/clock';
import type { PhotoSource } from '../../photos';
import type { EditorHeaderProps } from '../components/EditorHeader';
import { createSpeciesEntry, updateSpeciesEntry } from '../species.repository';
import {
  findConfirmedSuggestion,
  getConfidentSuggestions,
  type SpeciesCategory,
} from '../species.rules';
import {
  getSpeciesEdits,
  getSpeciesFormInput,
  speciesFormSchema,
  type SpeciesFormInput,
  type SpeciesFormOutput,
} from '../stewardship.form';
import { useIdentification, type IdentificationProgress } from './useIdentification';
import { useRecordEditor, type EditorTarget } from './useRecordEditor';

export interface SpeciesEditor {
  form: UseFormReturn<SpeciesFormInput, unknown, SpeciesFormOutput>;
  headerProps: EditorHeaderProps;
  photo: PhotoSource | null;
  category: SpeciesCategory;
  identification: IdentificationProgress;
  visibleSuggestions: SpeciesSuggestion[];
  selectedSuggestion: SpeciesSuggestion | null;
  /** Whether `selectedSuggestion` is already the entry's name. */
  isSelectionConfirmed: boolean;
  hasTypedName: boolean;
  changePhoto(photo: ImportedPhoto | null): void;
  changeCategory(category: SpeciesCategory): void;
  selectSuggestion(suggestion: SpeciesSuggestion): void;
  /** Names the entry after `suggestion` or, if that is null, after the name fields. */
  saveEntry(suggestion: SpeciesSuggestion | null): Promise<void>;
}

const AS_USER_EDIT = { shouldDirty: true };

export function useSpeciesEditor(target: EditorTarget<'speciesEntries'>): SpeciesEditor {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  // Edits are relative to the version that the form opened with, not to one pulled later.
  const [entry] = useState(target.record);
  const defaultValues = getSpeciesFormInput(entry, useClock().now());
  const { form, submitForm, headerProps } = useRecordEditor(
    target,
    speciesFormSchema,
    defaultValues,
  );
  const [photoId, category, commonName, scientificName] = useWatch({
    control: form.control,
    name: ['photoId', 'category', 'commonName', 'scientificName'],
  });
  const [importedPhoto, setImportedPhoto] = useState<ImportedPhoto | null>(null);
  const identification = useIdentification(photoId ? { photoId, category } : null, entry);

  const [tappedSuggestion, setTappedSuggestion] = useState<SpeciesSuggestion | null>(null);
  useEffect(() => setTappedSuggestion(null), [commonName, scientificName]);
  const hasTypedName = `${commonName}${scientificName}`.trim() !== '';
  const visibleSuggestions = getConfidentSuggestions(identification.result?.suggestions ?? null);
  const defaultSuggestion = hasTypedName ? null : visibleSuggestions[0] ?? null;
  const selectedSuggestion =
    visibleSuggestions.find(suggestion => suggestion === tappedSuggestion) ?? defaultSuggestion;
  const confirmedSuggestion = entry && findConfirmedSuggestion(entry);
  const isSelectionConfirmed =
    confirmedSuggestion !== null && selectedSuggestion === confirmedSuggestion;

  /** Keeps a confirmed name visible and editable when its suggestion stops applying. */
  function copyConfirmedNameToFields(): void {
    if (isSelectionConfirmed && !hasTypedName) {
      form.setValue('commonName', confirmedSuggestion.name, AS_USER_EDIT);
      form.setValue('scientificName', confirmedSuggestion.scientificName ?? '', AS_USER_EDIT);
    }
  }

  return {
    form,
    headerProps,
    photo: importedPhoto ?? (photoId ? { id: photoId } : null),
    category,
    identification,
    visibleSuggestions,
    selectedSuggestion,
    isSelectionConfirmed,
    hasTypedName,
    selectSuggestion: setTappedSuggestion,
    changePhoto(photo) {
      copyConfirmedNameToFields();
      setImportedPhoto(photo);
      form.setValue('photoId', photo?.id ?? null, AS_USER_EDIT);
      form.clearErrors('commonName');
    },
    changeCategory(newCategory) {
      if (newCategory !== category) {
        copyConfirmedNameToFields();
        form.setValue('category', newCategory, AS_USER_EDIT);
      }
    },
    saveEntry: suggestion =>
      submitForm(async (values, editedValues) => {
        const edits = getSpeciesEdits(entry, values, entry ? editedValues : values, suggestion);
        const input = { ...edits, importedPhoto, identification: identification.result };
        await store.write(context =>
          entry
            ? updateSpeciesEntry(context, entry.id, input)
            : createSpeciesEntry(context, target.unitId, input),
        );
        navigation.goBack();
      }),
  };
}
