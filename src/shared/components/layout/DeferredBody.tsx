import {
  createContext,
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
  useEffect(() => {
    // A React transition would start again with each query result that arrives meanwhile.
    const frameId = requestAnimationFrame(() => setIsFirstFrame(false));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>;
}

interface DeferredBodyProps {
  placeholder?: ReactElement | null;
  children: ReactElement;
}

/**
 * Omits `children` from the first frame of a screen. The native transition starts with that frame,
 * so it starts sooner, and `children` render while it runs.
 */
export function DeferredBody({
  placeholder = <View style={styles.placeholder} />,
  children,
}: DeferredBodyProps): ReactElement | null {
  return useContext(IsFirstFrameContext) ? placeholder : children;
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
