import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Pill, Row } from '../../../shared/components';
import { joinDetails } from '../../../shared/utils/text.utils';
import { spacing } from '../../../theme';
import { ExpandablePhoto } from '../../photos';
import type { PlanItem } from '../planSections';

type FieldItem = Exclude<PlanItem, { type: 'prescription' }>;

const MAX_TRAILING_LENGTH = 16;

/** Shows the cells after the first at the end of its line if they are short, or else below it. */
function TableRow({
  cells,
  rowNumber,
}: {
  cells: string[];
  rowNumber: number | null;
}): ReactElement {
  const [firstCell, ...otherCells] = cells;
  const details = joinDetails(otherCells);
  return (
    <View style={styles.tableRow}>
      {rowNumber !== null && <Pill tone="brand" label={String(rowNumber)} />}
      <Row isSpread style={styles.cells}>
        <AppText selectable style={styles.cell}>
          {firstCell}
        </AppText>
        {details ? (
          <AppText
            selectable
            variant="detail"
            color="textSecondary"
            style={details.length > MAX_TRAILING_LENGTH && styles.fullLine}
          >
            {details}
          </AppText>
        ) : null}
      </Row>
    </View>
  );
}

function ItemValue({ item }: { item: FieldItem }): ReactElement {
  switch (item.type) {
    case 'text':
      return <AppText selectable>{item.text}</AppText>;
    case 'photo':
      return (
        <ExpandablePhoto photo={{ id: item.photoId }} resizeMode="contain" style={styles.block} />
      );
    case 'table':
      return (
        <View style={styles.block}>
          {item.rows.map((cells, rowIndex) => (
            <TableRow
              key={rowIndex}
              cells={cells}
              rowNumber={item.isOrdered ? rowIndex + 1 : null}
            />
          ))}
        </View>
      );
  }
}

export function DocumentItem({
  item,
  hasLabel,
}: {
  item: FieldItem;
  hasLabel: boolean;
}): ReactElement {
  return (
    <View style={styles.item}>
      {hasLabel && (
        <AppText variant="detail" color="textSecondary">
          {item.label}
        </AppText>
      )}
      <ItemValue item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingVertical: 14 },
  block: { gap: spacing.sm, marginTop: spacing.xs },
  tableRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  cells: { flex: 1, rowGap: 0 },
  fullLine: { width: '100%' },
  cell: { flexShrink: 1 },
});
