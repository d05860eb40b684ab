import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  LabeledValue,
  LockedRecordCard,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { AuditResult } from '../components/AuditResult';
import { useAudit } from '../hooks/useAudits';

export function AuditScreen({ route, navigation }: ScreenProps<'Audit'>): ReactElement {
  const { t } = useTranslation('audits');
  const { auditId } = route.params;
  return (
    <QueryScreen query={useAudit(auditId)} title={t('title')}>
      {audit => (
        <Screen>
          <ScreenHeader title={t('title')} subtitle={audit.unitSnapshot?.name} />
          <ScrollBody>
            <LockedRecordCard
              title={t('locked')}
              subtitle={formatDateTime(audit.auditedAt)}
              record={audit}
            />
            <AuditResult factors={audit.factors} score={audit.score} rating={audit.rating} />
            {audit.assessorName || audit.notes ? (
              <>
                <SectionCaption title={t('assessment')} />
                <Card>
                  {audit.assessorName ? (
                    <LabeledValue label={t('assessor')} value={audit.assessorName} />
                  ) : null}
                  {audit.notes ? <LabeledValue label={t('notes')} value={audit.notes} /> : null}
                </Card>
              </>
            ) : null}
          </ScrollBody>
          <ActionBar
            secondary={{
              label: t('auditAgain'),
              onPress: () => navigation.replace('AuditWizard', { unitId: audit.unitId }),
            }}
            primary={{
              label: t('export'),
              icon: 'share-outline',
              onPress: () => navigation.navigate('Export', { scope: { kind: 'audit', auditId } }),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
