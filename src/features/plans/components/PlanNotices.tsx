import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../services/records';
import { Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { isTemplateKnown } from '../templates';

/** Explains a conflict copy and a template version that this app does not know. */
export function PlanNotices({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { sourcePlanId } = plan;
  const openSourceAction = sourcePlanId
    ? {
        label: t('conflictCopy.openOriginal'),
        onPress: (): void => navigation.push('Plan', { planId: sourcePlanId }),
      }
    : undefined;
  return (
    <>
      {plan.isConflictCopy && (
        <Notice
          icon="git-compare"
          title={t('conflictCopy.label')}
          message={t('conflictCopy.message')}
          action={openSourceAction}
        />
      )}
      {!isTemplateKnown(plan) && (
        <Notice
          icon="arrow-up-circle"
          title={t('unknownVersion.title')}
          message={t(
            plan.status === 'draft'
              ? 'unknownVersion.draftMessage'
              : 'unknownVersion.lockedMessage',
          )}
        />
      )}
    </>
  );
}
