import { useMemo, useState } from 'react';
import { useRecordStore, type PlanRow } from '../../../services/records';
import { useDiscardGuard } from '../../../shared/forms';
import { useErrorReporter } from '../../../shared/hooks/useAsyncAction';
import { createRequiredContext } from '../../../shared/utils/context';
import { listOverwrittenKeys } from '../draft.rules';
import { createDraftAutosave, type AutosaveState, type DraftAutosave } from './draftAutosave';

/** What each input of the editor calls. The functions are stable. */
interface InputActions extends Pick<DraftAutosave, 'saveChanges'> {
  /** Counts one input whose text cannot be stored. Returns a function that stops counting it. */
  registerInvalidInput(): () => void;
}

export const [InputActionsContext, useInputActions] =
  createRequiredContext<InputActions>('InputActionsContext');

/**
 * `deleted`, `locked`: another device deleted or finalized the plan. `copied`: the edits now go to
 * a conflict copy. `overwritten`: a pull replaced a value that an input still shows.
 */
export type EditorCondition = 'normal' | 'failed' | 'deleted' | 'locked' | 'copied' | 'overwritten';

export interface DraftEditor {
  inputActions: InputActions;
  /** The id of the Draft that receives the edits. */
  draftId: string;
  condition: EditorCondition;
  hasUnsavedInput: boolean;
  /** Changes when the inputs must drop their typed text. */
  inputsKey: number;
  retrySave(): void;
  keepTypedValues(): void;
  showStoredValues(): void;
}

function getCondition(plan: PlanRow, state: AutosaveState, openedPlanId: string): EditorCondition {
  const { savedPlan, savedChanges, hasFailed } = state;
  if (hasFailed) {
    return 'failed';
  }
  if (plan.id === savedPlan.id && plan.status !== 'draft') {
    return 'locked';
  }
  // The query's result lags behind this editor's own writes.
  const isCurrent = plan.id === savedPlan.id && plan.updatedAt >= savedPlan.updatedAt;
  if (isCurrent && plan.deleted) {
    return 'deleted';
  }
  if (isCurrent && listOverwrittenKeys(plan, savedChanges).length > 0) {
    return 'overwritten';
  }
  return savedPlan.id === openedPlanId ? 'normal' : 'copied';
}

export function useDraftEditor(plan: PlanRow): DraftEditor {
  const store = useRecordStore();
  const onError = useErrorReporter();
  const [openedPlanId] = useState(plan.id);
  const [state, setState] = useState<AutosaveState>({
    savedPlan: plan,
    savedChanges: {},
    hasFailed: false,
  });
  const [autosave] = useState(() =>
    createDraftAutosave({ store, initialState: state, onStateChange: setState, onError }),
  );
  const [invalidInputCount, setInvalidInputCount] = useState(0);
  const [inputsKey, setInputsKey] = useState(0);
  const condition = getCondition(plan, state, openedPlanId);
  const hasUnsavedInput = state.hasFailed || condition === 'overwritten' || invalidInputCount > 0;
  useDiscardGuard(hasUnsavedInput);

  const inputActions = useMemo(
    (): InputActions => ({
      saveChanges: autosave.saveChanges,
      registerInvalidInput() {
        setInvalidInputCount(count => count + 1);
        return () => setInvalidInputCount(count => count - 1);
      },
    }),
    [autosave],
  );

  return {
    inputActions,
    draftId: state.savedPlan.id,
    condition,
    hasUnsavedInput,
    inputsKey,
    retrySave: () => autosave.saveChanges({}),
    keepTypedValues: () => autosave.saveChanges(state.savedChanges),
    showStoredValues() {
      autosave.clearSavedChanges();
      setInputsKey(inputsKey + 1);
    },
  };
}
