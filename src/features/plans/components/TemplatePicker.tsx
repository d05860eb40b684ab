import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEMPLATE_IDS, type TemplateId } from '../../../services/records';
import {
  AppText,
  Footnote,
  Pill,
  RadioCard,
  Row,
  SectionCaption,
} from '../../../shared/components';
import { spacing } from '../../../theme';
import { CURRENT_TEMPLATES } from '../templates';

interface TemplatePickerProps {
  suggestedId: TemplateId;
  selectedId: TemplateId;
  onSelect(templateId: TemplateId): void;
}

export function TemplatePicker({
  suggestedId,
  selectedId,
  onSelect,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation('plans');
  const templates = [...new Set([suggestedId, ...TEMPLATE_IDS])].map(id => CURRENT_TEMPLATES[id]);
  return (
    <>
      <SectionCaption title={t('create.format')} />
      <View role="radiogroup" aria-label={t('create.format')} style={styles.choices}>
        {templates.map(({ id, name, basis }) => (
          <RadioCard
            key={id}
            accessibilityLabel={name}
            accessibilityHint={basis}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            heading={
              <Row>
                <AppText variant="subheading">{name}</AppText>
                {id === suggestedId && <Pill tone="green" label={t('create.suggested')} />}
              </Row>
            }
          >
            <AppText variant="detail" color="textSecondary">
              {basis}
            </AppText>
          </RadioCard>
        ))}
      </View>
      <Footnote>{t('create.disclaimer')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
