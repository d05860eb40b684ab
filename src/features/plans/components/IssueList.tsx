import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Notice, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing, touchTarget } from '../../../theme';
import type { PlanIssue } from '../finalization.rules';
import { formatIssue } from '../plans.format';

interface IssueRowProps {
  text: string;
  planId: string;
  sectionKey: string;
  fieldKey: string;
}

const IssueRow = memo(({ text, ...routeParams }: IssueRowProps): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate('PlanSection', routeParams)}
      style={styles.row}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon name="chevron-forward" size={18} color="placeholder" />
    </Touchable>
  );
});

export function IssueList({
  planId,
  issues,
}: {
  planId: string;
  issues: PlanIssue[];
}): ReactElement {
  const { t } = useTranslation('plans');
  const preferences = useUnitPreferences();
  return (
    <Notice title={t('issues.title', { count: issues.length })}>
      <View style={styles.rows}>
        {issues.map(issue => (
          <IssueRow
            key={issue.field.key}
            text={formatIssue(issue, preferences)}
            planId={planId}
            sectionKey={issue.section.key}
            fieldKey={issue.field.key}
          />
        ))}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.standard,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
