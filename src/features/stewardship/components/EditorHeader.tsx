import type { ReactElement } from 'react';
import { IconButton, ScreenHeader, type ButtonAction } from '../../../shared/components';

export interface EditorHeaderProps {
  title: string;
  subtitle: string | undefined;
  /** Null for a new record. */
  deleteAction: ButtonAction | null;
}

export function EditorHeader({ deleteAction, ...titles }: EditorHeaderProps): ReactElement {
  const deleteButton = deleteAction && (
    <IconButton {...deleteAction} icon="trash-outline" color="danger" />
  );
  return <ScreenHeader {...titles} isClose trailing={deleteButton} />;
}
