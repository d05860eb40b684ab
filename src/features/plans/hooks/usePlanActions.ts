import { useTranslation } from 'react-i18next';
import { useRecordStore, type Plan } from '../../../services/records';
import { useFeedback, type MenuItem } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { TITLE_SECTION } from '../editor/titleSection';
import { formatPlanTitle } from '../plans.format';
import { duplicatePlan, setDraftDeleted, setPlanArchived } from '../plans.repository';

type PlanActions = Record<
  'export' | 'rename' | 'duplicate' | 'archive' | 'unarchive' | 'delete',
  MenuItem
>;

function useDuplicateAction({ id: planId, unitId }: Plan): MenuItem {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showMenu, showToast } = useFeedback();

  async function duplicateForSameUnit(): Promise<void> {
    const draft = await store.write(context => duplicatePlan(context, planId, unitId));
    navigation.replace('Plan', { planId: draft.id });
    showToast({ message: t('duplicate.done') });
  }

  const items: MenuItem[] = [
    {
      icon: 'copy',
      label: t('duplicate.sameUnit'),
      description: t('duplicate.sameUnitHint'),
      onPress: duplicateForSameUnit,
    },
    {
      icon: 'map',
      label: t('duplicate.otherUnit'),
      description: t('duplicate.otherUnitHint'),
      onPress: () => navigation.navigate('PlanDuplicate', { planId, sourceUnitId: unitId }),
    },
  ];
  return {
    icon: 'copy-outline',
    label: t('duplicate.action'),
    onPress: () => showMenu({ title: t('duplicate.title'), items }),
  };
}

/** Each action serves as a menu item or a button. */
export function usePlanActions(plan: Plan): PlanActions {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showToast } = useFeedback();
  const planId = plan.id;

  const setDeleted = (deleted: boolean): Promise<Plan> =>
    store.write(context => setDraftDeleted(context, planId, deleted));

  async function deleteDraft(): Promise<void> {
    await setDeleted(true);
    navigation.goBack();
    showToast({
      message: t('actions.deleted', { title: formatPlanTitle(plan) }),
      action: { label: t('common:undo'), onPress: () => setDeleted(false) },
    });
  }

  async function setArchived(isArchived: boolean): Promise<void> {
    await store.write(context => setPlanArchived(context, planId, isArchived));
    showToast({ message: t(isArchived ? 'actions.archived' : 'actions.unarchived') });
  }

  return {
    export: {
      icon: 'share-outline',
      label: t('actions.export'),
      onPress: () => navigation.navigate('Export', { scope: { kind: 'plan', planId } }),
    },
    rename: {
      icon: 'create-outline',
      label: t('actions.rename'),
      onPress: () =>
        navigation.navigate('PlanSection', {
          planId,
          sectionKey: TITLE_SECTION.key,
          fieldKey: 'title',
        }),
    },
    duplicate: useDuplicateAction(plan),
    archive: {
      icon: 'archive-outline',
      label: t('actions.archive'),
      description: t('actions.archiveHint'),
      onPress: () => setArchived(true),
    },
    unarchive: {
      icon: 'arrow-undo',
      label: t('actions.unarchive'),
      onPress: () => setArchived(false),
    },
    delete: { icon: 'trash', tone: 'red', label: t('actions.delete'), onPress: deleteDraft },
  };
}
