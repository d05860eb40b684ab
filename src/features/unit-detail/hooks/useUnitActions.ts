import { useTranslation } from 'react-i18next';
import { updateRecord, useRecordStore, type Unit } from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { isBurnOpen, listBurns } from '../../burns';
import { countUnitRecords } from '../unitDetail.repository';

interface UnitActions {
  editUnit(): void;
  exportUnit(): void;
  showUnitMenu(): void;
}

export function useUnitActions({ id: unitId, name: unitName }: Unit): UnitActions {
  const { t } = useTranslation(['unitDetail', 'common']);
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showDialog, showMenu, showToast } = useFeedback();

  const editUnit = (): void => navigation.navigate('UnitEditor', { unitId });
  const exportUnit = (): void => navigation.navigate('Export', { scope: { kind: 'unit', unitId } });
  const setDeleted = (deleted: boolean): Promise<Unit> =>
    store.write(context => updateRecord(context, 'units', unitId, { deleted }));

  async function confirmDeletion(): Promise<'export' | 'delete' | null> {
    const counts = await countUnitRecords(store.database, unitId);
    const records = counts.map(({ table, rowCount }) =>
      t(`recordCounts.${table}`, { count: rowCount }),
    );
    const hasRecords = records.length > 0;
    const exportChoice = {
      value: 'export',
      label: t('deletion.exportFirst'),
      variant: 'secondary',
    } as const;
    const deleteChoice = {
      value: 'delete',
      label: t('deletion.action'),
      variant: 'destructive',
    } as const;
    const contents = hasRecords
      ? t('deletion.withRecords', { records: records.join(', ') })
      : t('deletion.withoutRecords');
    const hasOpenBurn = (await listBurns(store.database, unitId)).some(isBurnOpen);
    return showDialog({
      icon: 'trash',
      tone: 'red',
      title: t('deletion.title', { unitName }),
      message: hasOpenBurn ? `${t('deletion.openBurn')} ${contents}` : contents,
      choices: hasRecords ? [exportChoice, deleteChoice] : [deleteChoice],
    });
  }

  async function deleteUnit(): Promise<void> {
    const choice = await confirmDeletion();
    if (choice === 'export') {
      exportUnit();
    } else if (choice === 'delete') {
      await setDeleted(true);
      navigation.popToTop();
      showToast({
        message: t('deletion.done', { unitName }),
        action: { label: t('common:undo'), onPress: () => setDeleted(false) },
      });
    }
  }

  return {
    editUnit,
    exportUnit,
    showUnitMenu: () =>
      showMenu({
        title: unitName,
        items: [
          { icon: 'create', label: t('edit'), onPress: editUnit },
          { icon: 'trash', tone: 'red', label: t('deletion.action'), onPress: deleteUnit },
        ],
      }),
  };
}
