import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { MAX_LIST_LENGTH } from '../../../config/limits';
import type { PlanFieldValue } from '../../../services/records';
import {
  AppText,
  Button,
  Card,
  Field,
  Footnote,
  IconButton,
  Row,
  useFeedback,
} from '../../../shared/components';
import { joinDetails } from '../../../shared/utils/text.utils';
import { maxFontScale, spacing } from '../../../theme';
import { isRowFilled } from '../fieldValues';
import type { ListKind, ListTemplateField } from '../templates';
import { AutosaveTextField } from './AutosaveTextField';
import { getFieldProps, type FieldEditorProps } from './fieldProps';
import { useListRows, type EditableRow, type RowActions } from './useListRows';

const FULL_WIDTH = 300;
/** The preferred width of each column in points. Columns that fit share a line. */
const COLUMN_WIDTHS: Partial<Record<ListKind, number[]>> = {
  crew: [170, 130],
  equipment: [165, 76],
  contacts: [FULL_WIDTH, 160, 145],
};

function getCellStyle(kind: ListKind, columnIndex: number, fontScale: number): ViewStyle {
  const width = (COLUMN_WIDTHS[kind]?.[columnIndex] ?? FULL_WIDTH) * fontScale;
  return { flexBasis: width, flexGrow: width, flexShrink: 1 };
}

interface RowEditorProps {
  field: ListTemplateField;
  row: EditableRow;
  rowIndex: number;
  actions: RowActions;
}

const RowEditor = memo(({ field, row, rowIndex, actions }: RowEditorProps): ReactElement => {
  const { t } = useTranslation('plans');
  const { confirmAction } = useFeedback();
  const { fontScale } = useWindowDimensions();
  const rowTitle = t('list.rowTitle', { rowLabel: field.rowLabel, rowNumber: rowIndex + 1 });

  async function removeRow(): Promise<void> {
    const mayRemove =
      !isRowFilled(row.cells) ||
      (await confirmAction({
        icon: 'trash',
        title: t('list.removeTitle', { rowTitle }),
        message: joinDetails(field.columns.map(column => row.cells[column.key])),
        confirmLabel: t('list.confirmRemoval'),
        isDestructive: true,
      }));
    if (mayRemove) {
      actions.removeRow(row.id);
    }
  }

  return (
    <Card style={styles.row}>
      <View style={styles.rowHeader}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontScale.chrome}
          style={styles.rowTitle}
        >
          {rowTitle}
        </AppText>
        {rowIndex > 0 && (
          <IconButton
            icon="arrow-up"
            label={t('list.moveUp', { rowTitle })}
            color="textSecondary"
            onPress={() => actions.moveRowUp(rowIndex)}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={t('list.remove', { rowTitle })}
          color="textSecondary"
          onPress={removeRow}
        />
      </View>
      <Row style={styles.cells}>
        {field.columns.map((column, columnIndex) => (
          <View key={column.key} style={getCellStyle(field.kind, columnIndex, fontScale)}>
            <AutosaveTextField
              label={column.label}
              aria-label={t('list.cellLabel', { rowTitle, column: column.label })}
              format={column.format}
              example={column.example}
              autoFocus={row.isNew && columnIndex === 0}
              storedText={row.cells[column.key] ?? ''}
              onSave={text => actions.setCell(row.id, column.key, text)}
              style={column.format === 'notes' && styles.notesCell}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
});

interface ListEditorProps extends FieldEditorProps<ListTemplateField> {
  value: PlanFieldValue | undefined;
}

export const ListEditor = memo((props: ListEditorProps): ReactElement => {
  const { field, value } = props;
  const { t } = useTranslation('plans');
  const [rows, actions] = useListRows(field.key, value);
  return (
    <Field {...getFieldProps(props)}>
      <View style={styles.rows}>
        {rows.map((row, rowIndex) => (
          <RowEditor key={row.id} field={field} row={row} rowIndex={rowIndex} actions={actions} />
        ))}
        {rows.length < MAX_LIST_LENGTH ? (
          <Button
            variant="secondary"
            isCompact
            icon="add"
            label={t('list.add', { rowLabel: field.rowLabel.toLowerCase() })}
            onPress={actions.addRow}
          />
        ) : (
          <Footnote>{t('list.full', { max: MAX_LIST_LENGTH })}</Footnote>
        )}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { paddingTop: spacing.xs },
  rowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  rowTitle: { flex: 1 },
  cells: { alignItems: 'flex-start' },
  notesCell: { minHeight: 72 },
});
