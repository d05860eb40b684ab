import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Burn } from '../../../services/records';
import {
  ActionBar,
  EmptyState,
  ListGroup,
  ListRow,
  QueryScreen,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { getPlanContacts } from '../../plans';
import { buildCallList, type CallList } from '../callList.rules';
import { ContactCard } from '../components/ContactCard';
import { useLinkedBurn } from '../hooks/useBurns';
import { useCurrentEntries } from '../hooks/useTimeline';
import { formatEntrySummary } from '../logEntries.format';

function CallListBody({ burn, rows, otherCalls }: CallList & { burn: Burn }): ReactElement {
  const { t } = useTranslation('burns', { keyPrefix: 'calls' });
  const navigation = useAppNavigation();
  const units = useUnitPreferences();
  if (rows.length === 0 && otherCalls.length === 0) {
    return (
      <ScrollBody>
        <EmptyState icon="call" title={t('emptyTitle')} message={t('emptyMessage')} />
      </ScrollBody>
    );
  }
  const reachedCount = rows.filter(row => row.lastCall?.kindDetails.outcome === 'reached').length;
  return (
    <ScrollBody>
      {rows.length > 0 && (
        <SectionCaption
          title={t('planContacts')}
          detail={t('progress', { reachedCount, contactCount: rows.length })}
        />
      )}
      {rows.map((row, rowIndex) => (
        <ContactCard key={rowIndex} burn={burn} {...row} />
      ))}
      {otherCalls.length > 0 && (
        <>
          <SectionCaption title={t('otherCalls')} />
          <ListGroup>
            {otherCalls.map(call => (
              <ListRow
                key={call.id}
                title={formatEntrySummary(call, units)}
                subtitle={formatDateTime(call.at, burn.timeZone)}
                onPress={() => navigation.navigate('LogEntry', { entryId: call.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ScrollBody>
  );
}

export function BurnCallListScreen({
  route,
  navigation,
}: ScreenProps<'BurnCallList'>): ReactElement {
  const { t } = useTranslation('burns', { keyPrefix: 'calls' });
  const { burnId } = route.params;
  const callsQuery = useCurrentEntries(burnId, 'notification');
  return (
    <QueryScreen query={useLinkedBurn(burnId)} title={t('title')}>
      {({ burn, plan }) => (
        <Screen>
          <ScreenHeader title={t('title')} subtitle={burn.unitSnapshot?.name} />
          <QueryView query={callsQuery}>
            {calls => (
              <CallListBody
                burn={burn}
                {...buildCallList(plan ? getPlanContacts(plan) : [], calls)}
              />
            )}
          </QueryView>
          <ActionBar
            primary={{
              label: t('logOther'),
              icon: 'add',
              variant: 'secondary',
              onPress: () =>
                navigation.navigate('LogEntryEditor', { burnId, kind: 'notification' }),
            }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
