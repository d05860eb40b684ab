import { insertPhoto, type ImportedPhoto } from '../../../services/photos/importPhoto';
import {
  findRecord,
  type PlanRow,
  type RecordStore,
  type WriteContext,
} from '../../../services/records';
import { markChangeConcurrent } from '../../../services/sync';
import {
  listEditedKeys,
  listOverwrittenKeys,
  mergeDraftChanges,
  type DraftChanges,
} from '../draft.rules';
import { createConflictCopy, updateDraft } from '../plans.repository';

export interface AutosaveState {
  /** The row after the last write. It has a new id once the edits have moved to a conflict copy. */
  savedPlan: PlanRow;
  /** Every change that this editor has stored. */
  savedChanges: DraftChanges;
  hasFailed: boolean;
}

export interface DraftAutosave {
  /** Writes `changes`, with any that an earlier write failed to store. `photo` is one that they refer to. */
  saveChanges(changes: DraftChanges, photo?: ImportedPhoto): void;
  clearSavedChanges(): void;
}

interface AutosaveOptions {
  store: RecordStore;
  initialState: AutosaveState;
  onStateChange(state: AutosaveState): void;
  onError(error: unknown): void;
}

interface PendingEdit {
  changes: DraftChanges;
  photo?: ImportedPhoto;
}

async function writeEdits(
  context: WriteContext,
  state: AutosaveState,
  edits: PendingEdit[],
): Promise<AutosaveState> {
  const { id: planId, unitId } = state.savedPlan;
  for (const photo of edits.flatMap(edit => edit.photo ?? [])) {
    await insertPhoto(context, unitId, photo);
  }
  const changes = edits.map(edit => edit.changes).reduce(mergeDraftChanges);
  const savedChanges = mergeDraftChanges(state.savedChanges, changes);
  const storedPlan = await findRecord(context.transaction, 'plans', planId);
  if (storedPlan?.status !== 'draft') {
    const copy = await createConflictCopy(context, storedPlan ?? state.savedPlan, savedChanges);
    return { savedPlan: copy, savedChanges, hasFailed: false };
  }
  const savedPlan = await updateDraft(context, planId, changes);
  // An edited input keeps its typed text, so it has not shown a value that a pull stored since.
  const overwrittenKeys = listOverwrittenKeys(storedPlan, state.savedChanges);
  if (listEditedKeys(changes).some(key => overwrittenKeys.includes(key))) {
    await markChangeConcurrent(context.transaction, planId);
  }
  return { savedPlan, savedChanges, hasFailed: false };
}

/**
 * Writes each edit at once, because a debounce would lose text when the app is killed. Edits that
 * arrive during a write share the next one.
 */
export function createDraftAutosave({
  store,
  initialState,
  onStateChange,
  onError,
}: AutosaveOptions): DraftAutosave {
  const pendingEdits: PendingEdit[] = [];
  let state = initialState;
  let isWriting = false;

  function setState(nextState: AutosaveState): void {
    state = nextState;
    onStateChange(state);
  }

  async function flushPendingEdits(): Promise<void> {
    isWriting = true;
    try {
      while (pendingEdits.length > 0) {
        const edits = [...pendingEdits];
        setState(await store.write(context => writeEdits(context, state, edits)));
        pendingEdits.splice(0, edits.length);
      }
    } catch (error) {
      setState({ ...state, hasFailed: true });
      onError(error);
    } finally {
      isWriting = false;
    }
  }

  return {
    saveChanges(changes, photo) {
      pendingEdits.push({ changes, photo });
      if (!isWriting) {
        flushPendingEdits();
      }
    },
    clearSavedChanges: () => setState({ ...state, savedChanges: {} }),
  };
}
