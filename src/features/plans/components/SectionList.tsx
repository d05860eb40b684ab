import { memo, useDeferredValue, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPrefetch, type Plan } from '../../../services/records';
import { Icon, ListGroup, ListRow, SectionCaption } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createStoredPlanQuery } from '../hooks/usePlans';
import { formatSectionTitle } from '../plans.format';
import { summarizeSection, type SectionSummary } from '../sectionSummary';
import { getPlanTemplate } from '../templates';

/** The rows below the first screen render after the first frame. */
const INITIAL_ROW_COUNT = 8;

const WARNING_ICON = { name: 'alert-circle', color: 'warning' } as const;
const STATE_ICONS: Record<SectionSummary['state'], ComponentProps<typeof Icon>> = {
  complete: { name: 'checkmark-circle', color: 'success' },
  incomplete: { name: 'ellipse-outline', color: 'placeholder' },
  optional: { name: 'remove-circle-outline', color: 'placeholder' },
  inverted: WARNING_ICON,
};

interface SectionRowProps extends SectionSummary {
  planId: string;
  sectionKey: string;
  title: string;
  hasWarning: boolean;
}

const SectionRow = memo(
  ({ planId, sectionKey, title, state, text, hasWarning }: SectionRowProps): ReactElement => {
    const navigation = useAppNavigation();
    const prefetchQuery = useRecordPrefetch();
    return (
      <ListRow
        leading={<Icon size={28} {...(hasWarning ? WARNING_ICON : STATE_ICONS[state])} />}
        title={title}
        subtitle={text}
        subtitleColor={hasWarning ? 'warning' : undefined}
        onPressIn={() => prefetchQuery(createStoredPlanQuery(planId))}
        onPress={() => navigation.navigate('PlanSection', { planId, sectionKey })}
      />
    );
  },
);

interface SectionListProps {
  plan: Plan;
  /** Marks incomplete sections as problems, once the user has tried to finalize. */
  showsIssues: boolean;
}

export function SectionList({ plan, showsIssues }: SectionListProps): ReactElement {
  const { t } = useTranslation('plans');
  const template = getPlanTemplate(plan);
  const rows = template.sections.map(section => ({ section, ...summarizeSection(plan, section) }));
  const visibleRowCount = useDeferredValue(rows.length, INITIAL_ROW_COUNT);
  const progress = t('sections.progress', {
    completeCount: rows.filter(row => row.state === 'complete').length,
    sectionCount: rows.filter(row => row.state !== 'optional').length,
  });
  return (
    <>
      <SectionCaption title={t('sections.title')} detail={progress} />
      <ListGroup>
        {rows.slice(0, visibleRowCount).map(({ section, state, text }, sectionIndex) => (
          <SectionRow
            key={section.key}
            planId={plan.id}
            sectionKey={section.key}
            title={formatSectionTitle(template, sectionIndex + 1, section.title)}
            state={state}
            text={text}
            hasWarning={state === 'inverted' || (showsIssues && state === 'incomplete')}
          />
        ))}
      </ListGroup>
    </>
  );
}
