import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isDoubleTap, type TouchPoint } from '../../utils/doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** For a stepper, which is meant to be tapped in quick succession. */
  allowsDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// Shared by all controls: the second half of a double tap lands on the next screen or dialog, whose
// main action is in the same position and may lock a record.
let previousTouch: TouchPoint | null = null;

/** The base of every control: a button role, pressed and disabled states, and a double tap guard. */
export function Touchable({
  allowsDoubleTap,
  style,
  onPressIn,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isIgnoredRef = useRef(false);

  function handlePressIn(event: GestureResponderEvent): void {
    const { pageX, pageY, timestamp } = event.nativeEvent;
    const touch = { pageX, pageY, timestamp };
    isIgnoredRef.current = !allowsDoubleTap && isDoubleTap(previousTouch, touch);
    if (!isIgnoredRef.current) {
      previousTouch = touch;
      onPressIn?.(event);
    }
  }

  function handlePress(event: GestureResponderEvent): void {
    if (!isIgnoredRef.current) {
      onPress?.(event);
    }
    // A screen reader activates a control without a press-in.
    isIgnoredRef.current = false;
  }

  return (
    <Pressable
      role="button"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
