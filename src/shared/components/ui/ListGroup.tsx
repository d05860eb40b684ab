import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing, touchTarget } from '../../../theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Card } from './Card';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { Touchable } from './Touchable';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={styles.group}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface ListRowProps extends ItemSummaryProps {
  /** May return a promise, as for `Button`. */
  onPress?(): unknown;
  onPressIn?(): void;
}

export function ListRow({ onPress, onPressIn, ...summaryProps }: ListRowProps): ReactElement {
  const styles = useStyles();
  const { runAction } = useAsyncAction(() => onPress?.());
  const label = [summaryProps.title, summaryProps.subtitle].filter(Boolean).join(', ');
  return onPress ? (
    <Touchable aria-label={label} onPress={runAction} onPressIn={onPressIn} style={styles.row}>
      <ItemSummary hasChevron {...summaryProps} />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <ItemSummary {...summaryProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    group: { gap: 0, paddingVertical: 0 },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    row: { justifyContent: 'center', minHeight: touchTarget.large, paddingVertical: spacing.md },
  }),
);
