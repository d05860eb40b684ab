import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordQuery, type RecordRows } from '../../../services/records';
import { Button, Card, CardList, QueryView, Row, SectionCaption } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { listStewardshipRecords, type StewardshipTable } from '../stewardship.repository';

const LIST_OPTIONS = {
  trees: { icon: 'leaf', editorRoute: 'TreeEditor' },
  waterObservations: { icon: 'water', editorRoute: 'WaterEditor' },
  speciesEntries: { icon: 'flower', editorRoute: 'SpeciesEditor' },
} as const;

interface RecordListProps<Table extends StewardshipTable> {
  table: Table;
  unitId: string;
  CardContent: ComponentType<{ record: RecordRows[Table] }>;
  /** Shown above the cards. */
  Summary?: ComponentType<{ records: Array<RecordRows[Table]> }>;
}

function ListCaption({ title, unitId }: { title: string; unitId: string }): ReactElement {
  const { t } = useTranslation('stewardship');
  const navigation = useAppNavigation();
  return (
    <Row isSpread style={styles.caption}>
      <SectionCaption title={title} />
      <Button
        variant="link"
        isCompact
        icon="share-outline"
        label={t('export')}
        accessibilityLabel={t('exportLabel')}
        onPress={() => navigation.navigate('Export', { scope: { kind: 'stewardship', unitId } })}
        style={styles.exportButton}
      />
    </Row>
  );
}

export function RecordList<Table extends StewardshipTable>({
  table,
  unitId,
  CardContent,
  Summary,
}: RecordListProps<Table>): ReactElement {
  const keyPrefix: StewardshipTable = table;
  const { t } = useTranslation('stewardship', { keyPrefix });
  const navigation = useAppNavigation();
  const query = useRecordQuery({
    queryKey: ['stewardshipRecords', table, unitId],
    tables: [table],
    read: database => listStewardshipRecords(database, table, unitId),
  });
  const { icon, editorRoute } = LIST_OPTIONS[keyPrefix];
  const openEditor = (recordId?: string): void =>
    navigation.navigate(editorRoute, { unitId, recordId });
  return (
    <QueryView query={query}>
      {records => (
        <CardList
          items={records}
          renderItem={record => (
            <Card onPress={() => openEditor(record.id)}>
              <CardContent record={record} />
            </Card>
          )}
          header={
            records.length > 0 && (
              <>
                <ListCaption title={t('title')} unitId={unitId} />
                {Summary && <Summary records={records} />}
              </>
            )
          }
          emptyState={{ icon, title: t('emptyTitle'), message: t('emptyMessage') }}
          createAction={{ label: t('add'), icon: 'add', onPress: () => openEditor() }}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The negative margins absorb the button's touch target, which is taller than the caption.
  caption: { marginTop: -spacing.xl, marginBottom: -spacing.md },
  exportButton: { marginTop: spacing.sm, paddingHorizontal: 0 },
});
