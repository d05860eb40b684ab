import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Burn } from '../../../services/records';
import {
  ActionBar,
  AppText,
  Card,
  LabeledValue,
  ListGroup,
  ListRow,
  QueryScreen,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { formatAcres, formatShortFingerprint } from '../../../shared/utils/format.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { formatPlanTitle, formatPrescriptionRows } from '../../plans';
import { formatUnitLocation } from '../../units';
import { formatBurnStatus } from '../burns.format';
import { useLinkedBurn, type LinkedBurn } from '../hooks/useBurns';

function BurnFacts({ burn }: { burn: Burn }): ReactElement {
  const { t } = useTranslation('burns');
  const { unitSnapshot: unit, completedAt, acresBurned, timeZone } = burn;
  const notRecorded = t('details.notRecorded');
  return (
    <Card>
      <LabeledValue label={t('manager')} value={burn.managerName ?? notRecorded} />
      <LabeledValue
        label={t('certificationNumber')}
        value={burn.certificationNumber ?? notRecorded}
      />
      <LabeledValue label={t('permitNumber')} value={burn.permitNumber ?? notRecorded} />
      <LabeledValue label={t('details.started')} value={formatDateTime(burn.startedAt, timeZone)} />
      {completedAt ? (
        <>
          <LabeledValue
            label={t('details.completed')}
            value={formatDateTime(completedAt, timeZone)}
          />
          <LabeledValue
            label={t('completion.acresBurned')}
            value={acresBurned === null ? notRecorded : formatAcres(acresBurned)}
          />
        </>
      ) : null}
      {unit && (
        <LabeledValue
          label={t('details.unit')}
          value={joinDetails([formatAcres(unit.acres), formatUnitLocation(unit), unit.clientName])}
        />
      )}
    </Card>
  );
}

function PlanRow({ burn, plan }: Omit<LinkedBurn, 'unit'>): ReactElement {
  const { t } = useTranslation(['burns', 'common']);
  const navigation = useAppNavigation();
  if (!burn.planDigest) {
    return (
      <ListRow
        icon="document"
        iconTone="neutral"
        title={t('noPlan')}
        subtitle={t('noPlanMessage')}
      />
    );
  }
  const fingerprint = formatShortFingerprint(burn.planDigest);
  const subtitle = t('common:lockedRecord.fingerprint', { fingerprint });
  return plan ? (
    <ListRow
      icon="document-text"
      title={formatPlanTitle(plan)}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
    />
  ) : (
    <ListRow
      icon="cloud-download"
      iconTone="yellow"
      title={t('details.planMissing')}
      subtitle={subtitle}
    />
  );
}

function PrescriptionSnapshot({ burn }: { burn: Burn }): ReactElement | null {
  const { t } = useTranslation('burns');
  const units = useUnitPreferences();
  return (
    burn.prescriptionSnapshot && (
      <>
        <SectionCaption title={t('details.prescription')} />
        <Card>
          {formatPrescriptionRows(burn.prescriptionSnapshot, units).map(({ label, text }) => (
            <Row key={label} isSpread>
              <AppText>{label}</AppText>
              <AppText variant="bodyStrong">{text}</AppText>
            </Row>
          ))}
        </Card>
      </>
    )
  );
}

export function BurnDetailsScreen({ route, navigation }: ScreenProps<'BurnDetails'>): ReactElement {
  const { t } = useTranslation('burns');
  const { burnId } = route.params;
  const editAction = {
    label: t('details.edit'),
    onPress: (): void => navigation.navigate('BurnDetailsEditor', { burnId }),
  };
  return (
    <QueryScreen query={useLinkedBurn(burnId)} title={t('details.title')}>
      {({ burn, plan }) => (
        <Screen>
          <ScreenHeader
            title={t('details.title')}
            subtitle={joinDetails([formatBurnStatus(burn.status), burn.unitSnapshot?.name])}
          />
          <ScrollBody>
            <BurnFacts burn={burn} />
            <ListGroup>
              <PlanRow burn={burn} plan={plan} />
              <ListRow
                icon="call"
                iconTone="green"
                title={t('calls.title')}
                onPress={() => navigation.navigate('BurnCallList', { burnId })}
              />
            </ListGroup>
            <PrescriptionSnapshot burn={burn} />
          </ScrollBody>
          <ActionBar
            secondary={burn.status === 'complete' ? undefined : editAction}
            primary={{
              label: t('export'),
              icon: 'share-outline',
              onPress: () => navigation.navigate('Export', { scope: { kind: 'burn', burnId } }),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
