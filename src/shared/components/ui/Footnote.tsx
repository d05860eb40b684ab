import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** A centered remark below the content of a screen. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="detail" color="textSecondary" isCentered>
      {children}
    </AppText>
  );
}
