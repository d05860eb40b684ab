import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan, UnitSnapshot } from '../../../services/records';
import { Card, Footnote, ItemSummary, ListGroup, SectionCaption } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { UnitMap } from '../components/UnitMap';
import { formatSectionTitle, formatUnitDetails } from '../plans.format';
import { buildPlanSections, type PlanSection } from '../planSections';
import { getPlanTemplate } from '../templates';
import { DocumentItem } from './DocumentItem';
import { PrescriptionCard } from './PrescriptionCard';
import { SignatureList } from './SignatureList';

/** The sections that are read most on burn day, which come first on a screen. */
const SUMMARY_SECTION_KEYS = ['prescription', 'objectives'];

function DocumentSection({ plan, section }: { plan: Plan; section: PlanSection }): ReactElement {
  const prescriptionItem = section.items.find(item => item.type === 'prescription');
  const fieldItems = section.items.filter(item => item.type !== 'prescription');
  return (
    <>
      <SectionCaption
        title={formatSectionTitle(getPlanTemplate(plan), section.number, section.title)}
      />
      {prescriptionItem && <PrescriptionCard prescription={plan} rows={prescriptionItem.rows} />}
      {fieldItems.length > 0 && (
        <ListGroup>
          {fieldItems.map(item => (
            <DocumentItem key={item.key} item={item} hasLabel={item.label !== section.title} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function UnitSnapshotCard({ unit }: { unit: UnitSnapshot }): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <>
      <SectionCaption title={t('locked.unit')} />
      <Card>
        <ItemSummary title={unit.name} subtitle={formatUnitDetails(unit)} />
        <UnitMap lat={unit.lat} lon={unit.lon} />
      </Card>
    </>
  );
}

interface PlanDocumentProps {
  plan: Plan;
  /** Shown between the summary sections and the others. */
  summaryFooter?: ReactNode;
}

/** All of the plan's content, as children of a `ScrollBody`. */
export const PlanDocument = memo(({ plan, summaryFooter }: PlanDocumentProps): ReactElement => {
  const { t } = useTranslation('plans');
  // The content below the first screen renders after the first frame.
  const showsDetails = useDeferredValue(true, false);
  const sections = buildPlanSections(plan, useUnitPreferences()).filter(
    section => section.items.length > 0,
  );
  const renderSection = (section: PlanSection): ReactElement => (
    <DocumentSection key={section.key} plan={plan} section={section} />
  );
  return (
    <>
      {SUMMARY_SECTION_KEYS.flatMap(key => sections.filter(section => section.key === key)).map(
        renderSection,
      )}
      {summaryFooter}
      {showsDetails && (
        <>
          {sections.filter(({ key }) => !SUMMARY_SECTION_KEYS.includes(key)).map(renderSection)}
          {plan.status !== 'draft' && plan.unitSnapshot && (
            <UnitSnapshotCard unit={plan.unitSnapshot} />
          )}
          {plan.status !== 'draft' && <SignatureList plan={plan} />}
          <Footnote>{t('locked.disclaimer', { basis: getPlanTemplate(plan).basis })}</Footnote>
        </>
      )}
    </>
  );
});
