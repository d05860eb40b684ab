import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditFactors } from '../../../services/records';
import {
  ActionBar,
  Footnote,
  FormTextField,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import { calculateAuditScore, getAuditRating } from '../audits.rules';
import type { AuditWizard } from '../hooks/useAuditWizard';
import { AuditResult } from './AuditResult';

interface ResultStepProps {
  unitName: string | undefined;
  factors: AuditFactors;
  wizard: AuditWizard;
}

export function ResultStep({ unitName, factors, wizard }: ResultStepProps): ReactElement {
  const { t } = useTranslation(['audits', 'common']);
  return (
    <Screen>
      <ScreenHeader title={t('resultTitle')} subtitle={unitName} isClose />
      <ScrollBody>
        <AuditResult
          factors={factors}
          score={calculateAuditScore(factors)}
          rating={getAuditRating(factors)}
        />
        <SectionCaption title={t('assessment')} />
        <FormTextField
          control={wizard.control}
          name="assessorName"
          label={t('assessor')}
          isOptional
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={wizard.control}
          name="notes"
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          isOptional
          multiline
        />
        <Footnote>{t('immutable')}</Footnote>
      </ScrollBody>
      <ActionBar
        secondary={{ label: t('common:back'), onPress: wizard.showPreviousStep }}
        primary={{ label: t('save'), onPress: () => wizard.saveAudit(factors) }}
      />
    </Screen>
  );
}
