import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconTile } from '../ui/IconTile';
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
        // Unlike `icon`, `leading` stays with large text, where it sets the rows apart from the title.
        leading={<IconTile icon={item.icon} tone={item.tone ?? 'neutral'} />}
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
  row: { paddingVertical: spacing.sm },
});
