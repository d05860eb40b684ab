import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { largeTargetHitSlop, touchTarget, type ColorName } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<ButtonAction> {
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  const { runAction } = useAsyncAction(onPress);
  return (
    <Touchable
      aria-label={label}
      hitSlop={largeTargetHitSlop}
      onPress={runAction}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget.standard,
    height: touchTarget.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
