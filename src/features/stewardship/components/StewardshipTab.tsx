import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../shared/components';
import { spacing } from '../../../theme';
import { STEWARDSHIP_TABLES, type StewardshipTable } from '../stewardship.repository';
import { SpeciesCardContent, TreeCardContent, WaterCardContent } from './recordCards';
import { RecordList } from './RecordList';
import { TreeTotals } from './TreeTotals';

export function StewardshipTab({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation('stewardship');
  const [table, setTable] = useState<StewardshipTable>('trees');
  return (
    <>
      <View style={styles.listSelector}>
        <SegmentedControl
          accessibilityLabel={t('title')}
          options={STEWARDSHIP_TABLES.map(value => ({ value, label: t(`lists.${value}`) }))}
          value={table}
          onChange={setTable}
        />
      </View>
      {table === 'trees' && (
        <RecordList
          table={table}
          unitId={unitId}
          CardContent={TreeCardContent}
          Summary={TreeTotals}
        />
      )}
      {table === 'waterObservations' && (
        <RecordList table={table} unitId={unitId} CardContent={WaterCardContent} />
      )}
      {table === 'speciesEntries' && (
        <RecordList table={table} unitId={unitId} CardContent={SpeciesCardContent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listSelector: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
