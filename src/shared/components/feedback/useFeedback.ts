import type { Tone } from '../../../theme';
import { createRequiredContext } from '../../utils/context';
import type { ButtonAction, ButtonVariant } from '../ui/Button';
import type { IconName } from '../ui/Icon';

interface DialogContent {
  icon: IconName;
  title: string;
  message: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface DialogOptions<Choice extends string> extends DialogContent {
  tone?: Tone;
  choices: Array<{ value: Choice; label: string; variant?: ButtonVariant }>;
}

export interface ConfirmationOptions extends DialogContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface MenuItem extends Required<ButtonAction> {
  description?: string;
  tone?: Tone;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: ButtonAction;
}

/** Dialogs and menus, drawn above every screen, and toasts, drawn in a `ToastOutlet`. */
export interface Feedback {
  /** Resolves to the chosen value, or to null if the user cancels. */
  showDialog<Choice extends string>(options: DialogOptions<Choice>): Promise<Choice | null>;
  confirmAction(options: ConfirmationOptions): Promise<boolean>;
  showMenu(options: MenuOptions): void;
  showToast(options: ToastOptions): void;
}

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('FeedbackContext');
