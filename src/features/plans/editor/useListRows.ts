import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { PlanFieldValue } from '../../../services/records';
import { getListRows, isRowFilled } from '../fieldValues';
import type { ListRowValue } from '../templates';
import { useInputActions } from './useDraftEditor';

export interface EditableRow {
  id: string;
  cells: ListRowValue;
  isNew?: boolean;
}

/** The functions are stable, so a keystroke renders only its own row. */
export interface RowActions {
  addRow(): void;
  setCell(rowId: string, columnKey: string, text: string | null): void;
  moveRowUp(rowIndex: number): void;
  removeRow(rowId: string): void;
}

function replaceCell(row: EditableRow, columnKey: string, text: string | null): EditableRow {
  const entries = Object.entries({ ...row.cells, [columnKey]: text ?? '' });
  return { ...row, cells: Object.fromEntries(entries.filter(([, cell]) => cell !== '')) };
}

/** Shows the stored rows until the user edits the list. Blank rows are shown but not stored. */
export function useListRows(
  fieldKey: string,
  storedValue: PlanFieldValue | undefined,
): [EditableRow[], RowActions] {
  const { saveChanges } = useInputActions();
  const [editedRows, setEditedRows] = useState<EditableRow[] | null>(null);
  const rows =
    editedRows ??
    getListRows(storedValue).map((cells, rowIndex) => ({ id: String(rowIndex), cells }));
  const rowsRef = useRef(rows);
  useLayoutEffect(() => {
    rowsRef.current = rows;
  });

  const actions = useMemo((): RowActions => {
    function saveRows(nextRows: EditableRow[]): void {
      rowsRef.current = nextRows;
      setEditedRows(nextRows);
      saveChanges({ fields: { [fieldKey]: nextRows.map(row => row.cells).filter(isRowFilled) } });
    }

    return {
      addRow: () => saveRows([...rowsRef.current, { id: createUuid(), cells: {}, isNew: true }]),
      setCell: (rowId, columnKey, text) =>
        saveRows(
          rowsRef.current.map(row => (row.id === rowId ? replaceCell(row, columnKey, text) : row)),
        ),
      moveRowUp(rowIndex) {
        const nextRows = [...rowsRef.current];
        nextRows.splice(rowIndex - 1, 0, ...nextRows.splice(rowIndex, 1));
        saveRows(nextRows);
      },
      removeRow: rowId => saveRows(rowsRef.current.filter(row => row.id !== rowId)),
    };
  }, [fieldKey, saveChanges]);

  return [rows, actions];
}
