import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Burn } from '../../../services/records';
import {
  Card,
  CardList,
  ItemSummary,
  Pill,
  QueryView,
  Row,
  SectionCaption,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatInstant } from '../../../shared/utils/date.utils';
import { formatAcres } from '../../../shared/utils/format.utils';
import { formatBurnStatus } from '../burns.format';
import { isBurnOpen } from '../burns.rules';
import { useBurnLink } from '../hooks/useBurnLink';
import { useBurns } from '../hooks/useBurns';
import { STATUS_APPEARANCES } from './burnAppearance';
import { EntryDraftNotices } from './EntryDraftNotices';

function BurnCard({ burn }: { burn: Burn }): ReactElement {
  const { t } = useTranslation('burns');
  const link = useBurnLink(burn.id);
  const { status, startedAt, timeZone, acresBurned, permitNumber } = burn;
  const facts = [
    acresBurned !== null && t('tab.acresBurned', { acres: formatAcres(acresBurned) }),
    permitNumber && t('tab.permit', { permitNumber }),
    burn.planDigest === null && t('noPlan'),
  ].flatMap(fact => fact || []);
  return (
    <Card {...link}>
      <ItemSummary
        icon={status === 'cancelled' ? 'flame-outline' : 'flame'}
        iconTone={isBurnOpen(burn) ? 'brand' : 'neutral'}
        title={formatInstant(startedAt, 'date', timeZone)}
        subtitle={burn.managerName ?? formatInstant(startedAt, 'timeWithZone', timeZone)}
        badge={<Pill label={formatBurnStatus(status)} {...STATUS_APPEARANCES[status]} />}
      />
      {facts.length > 0 && (
        <Row>
          {facts.map(fact => (
            <Pill key={fact} label={fact} />
          ))}
        </Row>
      )}
    </Card>
  );
}

interface BurnsTabProps {
  unitId: string;
  /** Scrolls with the list, above the burns. */
  header: ReactNode;
}

export function BurnsTab({ unitId, header }: BurnsTabProps): ReactElement {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  return (
    <QueryView query={useBurns(unitId)}>
      {burns => (
        <CardList
          items={burns}
          renderItem={burn => <BurnCard burn={burn} />}
          header={
            <>
              {header}
              <EntryDraftNotices unitId={unitId} />
              {burns.length > 0 && <SectionCaption title={t('tab.history')} />}
            </>
          }
          emptyState={{ icon: 'flame', title: t('tab.emptyTitle'), message: t('tab.emptyMessage') }}
          createAction={{
            label: t('startBurn'),
            icon: 'flame',
            onPress: () => navigation.navigate('BurnStart', { unitId }),
          }}
        />
      )}
    </QueryView>
  );
}
