import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const IsFirstFrameContext = createContext(false);

/** Wraps one screen of the stack, for each `DeferredBody` inside it. */
export function FirstFrameProvider({ children }: { children: ReactNode }): ReactElement {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  // With `useDeferredValue`, a nested one would skip its own initial value.
  useEffect(() => startTransition(() => setIsFirstFrame(false)), []);
  return <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>;
}

/**
 * Omits `children` from the first frame of a screen. The native transition starts with that frame,
 * so it starts sooner, and `children` render while it runs.
 */
export function DeferredBody({ children }: { children: ReactElement }): ReactElement {
  return useContext(IsFirstFrameContext) ? <View style={styles.placeholder} /> : children;
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
