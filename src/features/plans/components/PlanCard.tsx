import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordPrefetch, type Plan } from '../../../services/records';
import {
  AppText,
  Card,
  ItemSummary,
  Pill,
  ProgressBar,
  Row,
  type IconName,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { useClock } from '../../../shared/utils/clock';
import { joinDetails } from '../../../shared/utils/text.utils';
import { calculatePlanProgress } from '../finalization.rules';
import { createFocusedPlanQuery, type PlanListItem } from '../hooks/usePlans';
import { formatPlanActivity, formatPlanStatus, formatPlanTitle } from '../plans.format';
import { formatPrescriptionRows } from '../prescription/prescription.format';
import type { RxParameter } from '../prescription/prescription.rules';
import { getPlanTemplate, isTemplateKnown } from '../templates';

const STATUS_ICONS: Record<Plan['status'], IconName> = {
  draft: 'create',
  final: 'document-text',
  archived: 'archive',
};
const SUMMARY_PARAMETERS: RxParameter[] = ['temperature', 'rh', 'wind', 'wind_direction'];

function PrescriptionPills({ plan }: { plan: Plan }): ReactElement {
  const rows = formatPrescriptionRows(plan, useUnitPreferences());
  return (
    <Row style={styles.compact}>
      {rows
        .filter(row => SUMMARY_PARAMETERS.includes(row.parameter))
        .map(row => (
          <Pill key={row.parameter} label={row.text} />
        ))}
    </Row>
  );
}

function DraftProgress({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('plans');
  const { filledCount, requiredCount } = calculatePlanProgress(plan);
  const text = t('card.progress', { filledCount, requiredCount });
  return (
    <View style={styles.compact}>
      <View aria-hidden>
        <ProgressBar accessibilityLabel={text} value={filledCount} total={requiredCount} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export const PlanCard = memo(({ plan }: { plan: PlanListItem }): ReactElement => {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const prefetchQuery = useRecordPrefetch();
  const now = useClock().now();
  const isFinal = plan.status === 'final';
  return (
    <Card
      onPressIn={() => prefetchQuery(createFocusedPlanQuery(plan.id))}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    >
      <ItemSummary
        icon={STATUS_ICONS[plan.status]}
        iconTone={isFinal ? 'brand' : 'neutral'}
        title={formatPlanTitle(plan)}
        subtitle={joinDetails([
          getPlanTemplate(plan).name,
          formatPlanActivity(plan, plan.burnCount, now),
        ])}
        badge={
          <Pill
            label={formatPlanStatus(plan.status)}
            tone={isFinal ? 'blue' : 'neutral'}
            icon={isFinal ? 'lock-closed' : undefined}
          />
        }
      />
      {plan.isConflictCopy && (
        <Row>
          <Pill tone="yellow" icon="git-compare" label={t('conflictCopy.label')} />
        </Row>
      )}
      {isFinal && <PrescriptionPills plan={plan} />}
      {plan.status === 'draft' && isTemplateKnown(plan) && <DraftProgress plan={plan} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  compact: { gap: 6 },
});
