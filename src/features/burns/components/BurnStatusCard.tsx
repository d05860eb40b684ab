import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BurnRow } from '../../../services/records';
import { Button, LockedRecordCard, Notice, Row } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { formatAcres } from '../../../shared/utils/format.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { spacing } from '../../../theme';
import { isAwaitingIgnition } from '../burns.rules';
import type { BurnProgress } from '../burns.types';

function IgnitionPrompt({ burnId }: { burnId: string }): ReactElement {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  return (
    <Row>
      <Button
        variant="secondary"
        label={t('calls.title')}
        onPress={() => navigation.navigate('BurnCallList', { burnId })}
        style={styles.button}
      />
      <Button
        label={t('log.logIgnition')}
        onPress={() => navigation.navigate('LogEntryEditor', { burnId, kind: 'ignition_start' })}
        style={styles.button}
      />
    </Row>
  );
}

interface BurnStatusCardProps {
  burn: BurnRow;
  progress: BurnProgress;
}

/** Heads the log with the lock, the cancellation or the prompt to ignite, whichever applies. */
export function BurnStatusCard({ burn, progress }: BurnStatusCardProps): ReactElement | null {
  const { t } = useTranslation('burns');
  const { status, completedAt, acresBurned, timeZone } = burn;
  if (status === 'complete') {
    return (
      <LockedRecordCard
        title={t('log.locked')}
        subtitle={joinDetails([
          completedAt && formatDateTime(completedAt, timeZone),
          acresBurned !== null && formatAcres(acresBurned),
        ])}
        record={burn}
        timeZone={timeZone}
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <Notice
        tone={progress.hasFireEntry ? 'yellow' : 'neutral'}
        icon="close-circle"
        title={t('statuses.cancelled')}
        message={t(
          progress.hasFireEntry ? 'cancellation.ignitedMessage' : 'cancellation.noticeMessage',
        )}
      />
    );
  }
  return isAwaitingIgnition(burn, progress) ? <IgnitionPrompt burnId={burn.id} /> : null;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
