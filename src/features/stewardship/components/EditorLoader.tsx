import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord, useRecordQuery } from '../../../services/records';
import { DeferredEditor, QueryScreen } from '../../../shared/components';
import type { EditorTarget } from '../hooks/useRecordEditor';
import type { StewardshipTable } from '../stewardship.repository';

interface EditorLoaderProps<Table extends StewardshipTable> {
  table: Table;
  unitId: string;
  recordId?: string;
  Form: ComponentType<EditorTarget<Table>>;
}

function StoredRecordEditor<Table extends StewardshipTable>({
  table,
  unitId,
  recordId,
  Form,
}: Required<EditorLoaderProps<Table>>): ReactElement {
  const { t } = useTranslation('stewardship');
  const query = useRecordQuery({
    queryKey: ['stewardshipRecord', recordId],
    tables: [table],
    read: database => findRecord(database, table, recordId),
  });
  const titleKey: `${StewardshipTable}.editTitle` = `${table}.editTitle`;
  return (
    <QueryScreen query={query} title={t(titleKey)} isEditor>
      {record => <Form table={table} unitId={unitId} record={record} />}
    </QueryScreen>
  );
}

/** Renders `Form` for the stored record, or for a new record if there is no `recordId`. */
export function EditorLoader<Table extends StewardshipTable>({
  recordId,
  Form,
  ...target
}: EditorLoaderProps<Table>): ReactElement {
  const { t } = useTranslation('stewardship');
  const titleKey: `${StewardshipTable}.newTitle` = `${target.table}.newTitle`;
  return recordId ? (
    <StoredRecordEditor {...target} recordId={recordId} Form={Form} />
  ) : (
    <DeferredEditor title={t(titleKey)}>
      <Form {...target} record={null} />
    </DeferredEditor>
  );
}
