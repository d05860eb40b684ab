import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Audit } from '../../../services/records';
import {
  AppText,
  Card,
  CardList,
  ItemSummary,
  QueryView,
  SectionCaption,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatInstant } from '../../../shared/utils/date.utils';
import { formatHighFactors } from '../audits.format';
import { useAudits } from '../hooks/useAudits';
import { RATING_ICONS } from './ratingAppearance';
import { RatingPill } from './RatingPill';

function AuditCard({ audit }: { audit: Audit }): ReactElement {
  const navigation = useAppNavigation();
  const highFactors = formatHighFactors(audit.factors);
  return (
    <Card onPress={() => navigation.navigate('Audit', { auditId: audit.id })}>
      <ItemSummary
        icon={RATING_ICONS[audit.rating]}
        iconTone={audit.rating}
        title={formatInstant(audit.auditedAt, 'date')}
        subtitle={audit.assessorName ?? formatInstant(audit.auditedAt, 'time')}
        badge={<RatingPill rating={audit.rating} score={audit.score} />}
      />
      {highFactors ? (
        <AppText variant="detail" color="textSecondary">
          {highFactors}
        </AppText>
      ) : null}
    </Card>
  );
}

export function AuditsTab({ unitId }: { unitId: string }): ReactElement {
  const { t } = useTranslation('audits');
  const navigation = useAppNavigation();
  return (
    <QueryView query={useAudits(unitId)}>
      {audits => (
        <CardList
          items={audits}
          renderItem={audit => <AuditCard audit={audit} />}
          header={audits.length > 0 && <SectionCaption title={t('history')} />}
          emptyState={{
            icon: 'shield-checkmark',
            title: t('empty.title'),
            message: t('empty.message'),
          }}
          createAction={{
            label: t('newAudit'),
            icon: 'add',
            onPress: () => navigation.navigate('AuditWizard', { unitId }),
          }}
        />
      )}
    </QueryView>
  );
}
