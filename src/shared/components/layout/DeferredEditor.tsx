import type { ReactElement } from 'react';
import { DeferredBody } from './DeferredBody';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface DeferredEditorProps {
  title: string;
  children: ReactElement;
}

/** Shows only a header in the first frame, because setting up a form takes as long as rendering it. */
export function DeferredEditor({ title, children }: DeferredEditorProps): ReactElement {
  const placeholder = (
    <Screen>
      <ScreenHeader title={title} isClose />
    </Screen>
  );
  return <DeferredBody placeholder={placeholder}>{children}</DeferredBody>;
}
