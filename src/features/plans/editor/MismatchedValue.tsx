import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../services/records';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { DocumentItem } from '../document/DocumentItem';
import { buildFieldItems } from '../planSections';
import type { TemplateField } from '../templates';

interface MismatchedValueProps {
  plan: Plan;
  field: TemplateField;
}

/** A read-only view of a stored value that the input for `field.type` cannot show. */
export function MismatchedValue({ plan, field }: MismatchedValueProps): ReactElement[] {
  const { t } = useTranslation('plans');
  return buildFieldItems(plan, field.key, useUnitPreferences()).map(item => (
    <DocumentItem key={item.key} item={{ ...item, label: t('editor.mismatchedValue') }} hasLabel />
  ));
}
