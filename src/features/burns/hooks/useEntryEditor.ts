import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useRecordStore, type Burn } from '../../../services/records';
import { useEditorForm, useFormAutosave } from '../../../shared/forms';
import { useErrorReporter } from '../../../shared/hooks/useAsyncAction';
import { useAppNavigation } from '../../../shared/navigation/routes';
import {
  useUnitPreferences,
  type UnitPreferences,
} from '../../../shared/preferences/unitPreferences';
import { useClock } from '../../../shared/utils/clock';
import { UserFacingError } from '../../../shared/utils/errors';
import { deleteEntryDraft, saveEntryDraft } from '../entryDrafts.repository';
import { parseDraftContent } from '../entryDrafts.rules';
import { EntryTimeError } from '../entryTime.rules';
import {
  createEntryFormSchema,
  getEntryFormInput,
  type EntryFormControl,
  type EntryFormOutput,
  type EntryFormSource,
} from '../logEntries.form';
import { addLogEntry, correctLogEntry } from '../logEntries.repository';
import { useEntryFeedback } from './useEntryFeedback';

/** A failed submit cannot scroll to these by focusing them, so their errors also show in a toast. */
const UNFOCUSABLE_FIELDS = ['at', 'checklist', 'notification.outcome'] as const;

interface EntryEditor {
  control: EntryFormControl;
  /** The units of the weather fields. */
  units: UnitPreferences;
  saveEntry(): Promise<void>;
}

/** Keeps the form as a draft until it is saved or discarded. `source` is read once, at mount. */
export function useEntryEditor({ id: burnId }: Burn, source: EntryFormSource): EntryEditor {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const clock = useClock();
  const preferredUnits = useUnitPreferences();
  const reportError = useErrorReporter();
  const confirmEntry = useEntryFeedback();
  const [id] = useState(() => source.draft?.id ?? createUuid());
  const [{ values: defaultValues, units }] = useState(() =>
    source.draft
      ? parseDraftContent(source.draft.json)
      : { values: getEntryFormInput(source, preferredUnits, clock.now()), units: preferredUnits },
  );
  const [schema] = useState(() => createEntryFormSchema(source, units));
  const { form, submitForm } = useEditorForm(schema, defaultValues, {
    hasUnsavedDefaults: source.draft !== undefined,
    onDiscard: discardDraft,
  });
  const stopAutosave = useFormAutosave(form, values => {
    const keys = { id, burnId, correctsEntryId: source.original?.id ?? null };
    return store.write(context => saveEntryDraft(context, keys, { values, units }));
  });

  function discardDraft(): void {
    stopAutosave();
    store.write(context => deleteEntryDraft(context, id)).catch(reportError);
  }

  async function writeEntry({ reason, ...input }: EntryFormOutput): Promise<void> {
    const entry = await store.write(async context => {
      await deleteEntryDraft(context, id);
      return source.original
        ? correctLogEntry(context, source.original.id, { ...input, id }, reason)
        : addLogEntry(context, burnId, { ...input, id });
    });
    stopAutosave();
    if (source.original) {
      navigation.popTo('BurnLog', { burnId });
    } else {
      navigation.goBack();
    }
    confirmEntry(entry);
  }

  function showTimeError(error: unknown): void {
    if (!(error instanceof EntryTimeError)) {
      throw error;
    }
    form.setError('at', { type: error.code, message: error.message });
  }

  return {
    control: form.control,
    units,
    async saveEntry() {
      await submitForm(writeEntry).catch(showTimeError);
      const error = UNFOCUSABLE_FIELDS.map(name => form.getFieldState(name).error).find(Boolean);
      if (error) {
        throw new UserFacingError(error.message);
      }
    },
  };
}
