import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanRow } from '../../../services/records';
import {
  ActionBar,
  ListGroup,
  ListRow,
  LockedRecordCard,
  Screen,
  ScrollBody,
  type MenuItem,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { PlanDocument } from '../document/PlanDocument';
import { usePlanActions } from '../hooks/usePlanActions';
import { PlanHeader } from './PlanHeader';
import { PlanNotices } from './PlanNotices';

function LockCard({ plan }: { plan: PlanRow }): ReactElement | null {
  const { t } = useTranslation('plans');
  if (plan.status === 'draft') {
    return null;
  }
  const isSigned = plan.signatures?.some(signature => signature.path !== null);
  const time = plan.finalizedAt && formatDateTime(plan.finalizedAt);
  return (
    <LockedRecordCard
      title={t(`locked.${plan.status}`)}
      subtitle={time ? t(isSigned ? 'signatures.signed' : 'locked.finalized', { time }) : ''}
      record={plan}
    />
  );
}

/** A Final or Archived plan, or a Draft whose template version this app cannot edit. */
export function ReadOnlyPlan({ plan }: { plan: PlanRow }): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const actions = usePlanActions(plan);
  const { id: planId, unitId } = plan;
  const startBurnAction: MenuItem = {
    icon: 'flame',
    label: t('actions.startBurn'),
    onPress: () => navigation.navigate('BurnStart', { unitId, planId }),
  };
  const { primaryAction, menuItems } = {
    draft: { primaryAction: actions.export, menuItems: [actions.delete] },
    final: { primaryAction: startBurnAction, menuItems: [actions.export, actions.archive] },
    archived: { primaryAction: actions.export, menuItems: [actions.unarchive] },
  }[plan.status];
  const shortcuts = plan.status === 'final' && (
    <ListGroup>
      <ListRow
        icon="partly-sunny"
        iconTone="green"
        title={t('actions.burnWindows')}
        subtitle={t('actions.burnWindowsHint')}
        onPress={() => navigation.navigate('BurnWindows', { planId })}
      />
      <ListRow
        icon="share-outline"
        title={t('actions.share')}
        subtitle={t('actions.shareHint')}
        onPress={actions.export.onPress}
      />
    </ListGroup>
  );
  return (
    <Screen>
      <PlanHeader plan={plan} menuItems={menuItems} />
      <ScrollBody>
        <LockCard plan={plan} />
        <PlanNotices plan={plan} />
        <PlanDocument plan={plan} summaryFooter={shortcuts} />
      </ScrollBody>
      <ActionBar secondary={actions.duplicate} primary={primaryAction} />
    </Screen>
  );
}
