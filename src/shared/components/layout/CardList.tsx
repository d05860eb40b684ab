import { createContext, useCallback, useContext, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  VirtualizedList,
  type ListRenderItemInfo,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, touchTarget, useTheme } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { Button, type ButtonAction } from '../ui/Button';
import { DeferredBody } from './DeferredBody';

/** What pulling down on any `CardList` does. Null turns the gesture off. */
export const RefreshContext = createContext<(() => Promise<unknown>) | null>(null);

interface CardListProps<Item> {
  items: Item[];
  /** With a stable function, only the cards of changed items render again. */
  renderItem(item: Item): ReactElement;
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  emptyState: EmptyStateProps;
  /** Floats above the items. In an empty list it is the empty state's default action. */
  createAction?: ButtonAction;
  /** Keys stateless cards by index, so that new search results update them instead of mounting. */
  recyclesCards?: boolean;
}

/** A virtualized list of cards. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
  createAction,
  recyclesCards,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshRecords = useContext(RefreshContext);
  const { runAction, isRunning } = useAsyncAction(() => refreshRecords?.());
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const floatingAction = items.length > 0 && createAction;
  const paddingBottom = floatingAction ? bottom + touchTarget.large + spacing.lg : bottom;
  // FlatList would wrap this in a new function on each render.
  const renderCell = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => renderItem(item),
    [renderItem],
  );
  return (
    <DeferredBody>
      <View style={styles.container}>
        <VirtualizedList
          data={items}
          keyExtractor={(item, index) => (recyclesCards ? String(index) : item.id)}
          getItemCount={(data: Item[]) => data.length}
          getItem={(data: Item[], index) => data[index] as Item}
          renderItem={renderCell}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListEmptyComponent={<EmptyState action={createAction} {...emptyState} />}
          refreshControl={
            refreshRecords ? (
              <RefreshControl
                refreshing={isRunning}
                onRefresh={runAction}
                tintColor={colors.primary}
                colors={[colors.primary]}
              />
            ) : undefined
          }
          initialNumToRender={5}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
        {floatingAction && (
          <Button {...floatingAction} style={[styles.floatingButton, { bottom }]} />
        )}
      </View>
    </DeferredBody>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    header: { gap: spacing.md },
    floatingButton: {
      position: 'absolute',
      right: spacing.lg,
      paddingHorizontal: spacing.xl,
      borderRadius: radius.round,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
  }),
);
