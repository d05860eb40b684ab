import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTarget } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ItemSummary } from '../ui/ItemSummary';
import { Touchable } from '../ui/Touchable';
import { BottomSheet } from './BottomSheet';
import type { MenuItem, MenuOptions } from './useFeedback';

function MenuRow({ item, onClose }: { item: MenuItem; onClose(): void }): ReactElement {
  const { runAction } = useAsyncAction(() => {
    onClose();
    return item.onPress();
  });
  return (
    <Touchable aria-label={item.label} onPress={runAction} style={styles.row}>
      <ItemSummary
        icon={item.icon}
        iconTone={item.tone ?? 'neutral'}
        title={item.label}
        subtitle={item.description}
      />
    </Touchable>
  );
}

export function Menu({ title, items, onClose }: MenuOptions & { onClose(): void }): ReactElement {
  return (
    <BottomSheet title={title} isInline onClose={onClose}>
      <View>
        {items.map((item, itemIndex) => (
          <MenuRow key={itemIndex} item={item} onClose={onClose} />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: touchTarget.large, paddingVertical: spacing.sm },
});
