import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, type DialogProps } from './Dialog';
import { Menu } from './Menu';
import {
  FeedbackContext,
  type ConfirmationOptions,
  type DialogOptions,
  type Feedback,
  type MenuOptions,
} from './useFeedback';
import { ToastContext, useToast } from './useToast';

function toDialogOptions(options: ConfirmationOptions): DialogOptions<'confirm'> {
  const { confirmLabel, isDestructive, ...content } = options;
  const variant = isDestructive ? 'destructive' : 'primary';
  return {
    ...content,
    tone: isDestructive ? 'red' : 'brand',
    choices: [{ value: 'confirm', label: confirmLabel, variant }],
  };
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogQueue, setDialogQueue] = useState<DialogProps[]>([]);
  const [menu, setMenu] = useState<MenuOptions | null>(null);
  const { activeToast, showToast } = useToast();

  const feedback = useMemo((): Feedback => {
    function showDialog<Choice extends string>(
      options: DialogOptions<Choice>,
    ): Promise<Choice | null> {
      Keyboard.dismiss();
      return new Promise(resolve => {
        const dialog: DialogProps = {
          ...options,
          onClose(choice) {
            setDialogQueue(queue => queue.filter(queued => queued !== dialog));
            resolve(choice as Choice | null);
          },
        };
        setDialogQueue(queue => [...queue, dialog]);
      });
    }

    return {
      showDialog,
      confirmAction: async options => (await showDialog(toDialogOptions(options))) !== null,
      showMenu(options) {
        Keyboard.dismiss();
        setMenu(options);
      },
      showToast,
    };
  }, [showToast]);

  const [dialog] = dialogQueue;
  return (
    <FeedbackContext value={feedback}>
      {/* A flattened view would be recreated when aria-hidden changes, and the screens with it. */}
      <View collapsable={false} aria-hidden={Boolean(dialog ?? menu)} style={styles.content}>
        <ToastContext value={activeToast}>{children}</ToastContext>
      </View>
      {menu && <Menu {...menu} onClose={() => setMenu(null)} />}
      {dialog && <Dialog {...dialog} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
