import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Plan } from '../../../services/records';
import { Card } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing } from '../../../theme';
import { DocumentItem } from '../document/DocumentItem';
import { buildFieldItems } from '../planSections';
import type { TemplateField } from '../templates';

interface MismatchedValueProps {
  plan: Plan;
  field: TemplateField;
}

/** A read-only view of a stored value that the input for `field.type` cannot show. */
export function MismatchedValue({ plan, field }: MismatchedValueProps): ReactElement {
  const { t } = useTranslation('plans');
  const items = buildFieldItems(plan, field.key, useUnitPreferences());
  return (
    <Card tone="yellow" style={styles.card}>
      {items.map(item => (
        <DocumentItem
          key={item.key}
          item={{ ...item, label: t('editor.mismatchedValue') }}
          hasLabel
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.sm, paddingVertical: 0 },
});
