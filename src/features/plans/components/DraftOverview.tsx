import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Plan } from '../../../services/records';
import { ActionBar, Notice, Screen, ScrollBody } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { listPlanIssues } from '../finalization.rules';
import { usePlanActions } from '../hooks/usePlanActions';
import { IssueList } from './IssueList';
import { PlanHeader } from './PlanHeader';
import { PlanNotices } from './PlanNotices';
import { SectionList } from './SectionList';

export function DraftOverview({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const actions = usePlanActions(plan);
  const scrollRef = useRef<ScrollView>(null);
  const [showsIssues, setShowsIssues] = useState(false);
  const issues = listPlanIssues(plan);
  const isComplete = issues.length === 0;

  function startFinalizing(): void {
    if (isComplete) {
      navigation.navigate('PlanFinalize', { planId: plan.id });
    } else {
      setShowsIssues(true);
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen>
      <PlanHeader plan={plan} menuItems={[actions.rename, actions.duplicate, actions.delete]} />
      <ScrollBody ref={scrollRef}>
        {showsIssues && !isComplete && <IssueList planId={plan.id} issues={issues} />}
        <PlanNotices plan={plan} />
        {isComplete && (
          <Notice
            tone="green"
            icon="checkmark-circle"
            title={t('issues.noneTitle')}
            message={t('issues.noneMessage')}
          />
        )}
        <SectionList plan={plan} showsIssues={showsIssues} />
      </ScrollBody>
      <ActionBar
        secondary={actions.export}
        primary={{ icon: 'lock-closed', label: t('actions.finalize'), onPress: startFinalizing }}
      />
    </Screen>
  );
}
