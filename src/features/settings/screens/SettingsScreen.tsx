import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RETENTION_DAYS, useSyncSummaryQuery } from '../../../services/sync';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { AccountSection, LocalOnlySection } from '../components/AccountSection';
import { UnitPreferencesCard } from '../components/UnitPreferencesCard';
import { useAccountActions } from '../hooks/useAccountActions';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { data: summary } = useSyncSummaryQuery();
  const { signOut } = useAccountActions();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollBody>
        <SectionCaption title={t('account.title')} />
        {summary ? <AccountSection summary={summary} /> : <LocalOnlySection />}
        <SectionCaption title={t('measurements.title')} />
        <UnitPreferencesCard />
        <SectionCaption title={t('records')} />
        <ListGroup>
          <ListRow
            icon="trash"
            iconTone="neutral"
            title={t('deleted.title')}
            subtitle={t('deleted.summary', { days: RETENTION_DAYS })}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </ListGroup>
        {summary && (
          <>
            <Button
              variant="secondary"
              icon="log-out-outline"
              label={t('signOut.action')}
              onPress={signOut}
              style={styles.signOutButton}
            />
            <Button
              variant="destructiveLink"
              isCompact
              label={t('deleteAccount.action')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOutButton: { marginTop: spacing.lg },
});
