import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { Burn } from '../../../services/records';
import { AppText, Button, Card, ItemSummary, Pill, Row } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { UserFacingError } from '../../../shared/utils/errors';
import { joinDetails } from '../../../shared/utils/text.utils';
import { createDialUrl, type CallListRow } from '../callList.rules';

function OutcomePill({ lastCall }: Pick<CallListRow, 'lastCall'>): ReactElement {
  const { t } = useTranslation(['burns', 'logEntries']);
  if (!lastCall) {
    return <Pill label={t('calls.notCalled')} />;
  }
  const { outcome } = lastCall.kindDetails;
  return (
    <Pill
      label={t(`logEntries:notification.outcomes.${outcome}`)}
      tone={outcome === 'reached' ? 'green' : 'yellow'}
      icon={outcome === 'reached' ? 'checkmark-circle' : undefined}
    />
  );
}

export function ContactCard({
  burn,
  contact,
  lastCall,
}: CallListRow & { burn: Burn }): ReactElement {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  const { name, role, phone } = contact;
  const dialUrl = createDialUrl(phone);

  function openOutcomeForm(): void {
    navigation.navigate('LogEntryEditor', { burnId: burn.id, kind: 'notification', contact });
  }

  async function callContact(url: string): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      throw new UserFacingError(t('calls.dialFailed'));
    }
    openOutcomeForm();
  }

  return (
    <Card>
      <ItemSummary
        title={name}
        subtitle={[role, phone].filter(Boolean).join('\n')}
        badge={<OutcomePill lastCall={lastCall} />}
      />
      {lastCall && (
        <AppText variant="detail" color="textSecondary">
          {joinDetails([
            formatDateTime(lastCall.at, burn.timeZone),
            lastCall.kindDetails.personReached,
          ])}
        </AppText>
      )}
      <Row>
        <Button
          variant="secondary"
          label={t('calls.log')}
          accessibilityLabel={t('calls.logContact', { name })}
          onPress={openOutcomeForm}
          style={styles.button}
        />
        {dialUrl ? (
          <Button
            variant={lastCall?.kindDetails.outcome === 'reached' ? 'secondary' : 'primary'}
            icon="call"
            label={t('calls.call')}
            accessibilityLabel={t('calls.callContact', { name })}
            onPress={() => callContact(dialUrl)}
            style={styles.button}
          />
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
