import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../services/records';
import { IconButton, ScreenHeader, useFeedback, type MenuItem } from '../../../shared/components';
import { joinDetails } from '../../../shared/utils/text.utils';
import { formatPlanStatus, formatPlanTitle } from '../plans.format';
import { getPlanTemplate } from '../templates';

export function PlanHeader({
  plan,
  menuItems,
}: {
  plan: Plan;
  menuItems: MenuItem[];
}): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { showMenu } = useFeedback();
  const title = formatPlanTitle(plan);
  return (
    <ScreenHeader
      title={title}
      subtitle={joinDetails([
        getPlanTemplate(plan).name,
        formatPlanStatus(plan.status),
        plan.status === 'draft' && t('editor.saved'),
      ])}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:moreActions')}
          onPress={() => showMenu({ title, items: menuItems })}
        />
      }
    />
  );
}
