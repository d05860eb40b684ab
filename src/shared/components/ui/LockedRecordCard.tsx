import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../utils/date.utils';
import { formatShortFingerprint } from '../../utils/format.utils';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ItemSummary } from './ItemSummary';

interface LockedRecordCardProps {
  title: string;
  subtitle: string;
  record: { digest: string | null; digestReceivedAt: string | null };
  timeZone?: string | null;
}

function EvidenceLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} tone="blue" />
      <AppText selectable variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Heads a Final plan, a saved audit or a Complete burn with its receipt and fingerprint. */
export function LockedRecordCard({
  title,
  subtitle,
  record: { digest, digestReceivedAt },
  timeZone,
}: LockedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="blue">
      <ItemSummary icon="lock-closed" iconTone="blue" title={title} subtitle={subtitle} />
      <View style={styles.lines}>
        {digestReceivedAt ? (
          <EvidenceLine
            icon="cloud-done"
            text={t('lockedRecord.receipt', { time: formatDateTime(digestReceivedAt, timeZone) })}
          />
        ) : (
          <EvidenceLine icon="cloud-offline" text={t('lockedRecord.noReceipt')} />
        )}
        {digest ? (
          <EvidenceLine
            icon="finger-print"
            text={t('lockedRecord.fingerprint', { fingerprint: formatShortFingerprint(digest) })}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
