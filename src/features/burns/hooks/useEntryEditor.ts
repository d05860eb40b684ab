import { useState } from 'react';
import { useRecordStore, type Burn } from '../../../services/records';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { useClock } from '../../../shared/utils/clock';
import { UserFacingError } from '../../../shared/utils/errors';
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
  saveEntry(): Promise<void>;
}

/** `source` is read once, at mount. */
export function useEntryEditor({ id: burnId }: Burn, source: EntryFormSource): EntryEditor {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const clock = useClock();
  const units = useUnitPreferences();
  const confirmEntry = useEntryFeedback();
  const [schema] = useState(() => createEntryFormSchema(source, units));
  const [defaultValues] = useState(() => getEntryFormInput(source, units, clock.now()));
  const { form, submitForm } = useEditorForm(schema, defaultValues);

  async function writeEntry({ reason, ...input }: EntryFormOutput): Promise<void> {
    const entry = await store.write(context =>
      source.original
        ? correctLogEntry(context, source.original.id, input, reason)
        : addLogEntry(context, burnId, input),
    );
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
    async saveEntry() {
      await submitForm(writeEntry).catch(showTimeError);
      const error = UNFOCUSABLE_FIELDS.map(name => form.getFieldState(name).error).find(Boolean);
      if (error) {
        throw new UserFacingError(error.message);
      }
    },
  };
}
