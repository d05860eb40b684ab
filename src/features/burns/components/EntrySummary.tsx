import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Burn } from '../../../services/records';
import { AppText, Pill, Row } from '../../../shared/components';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { spacing } from '../../../theme';
import { PhotoImage } from '../../photos';
import { formatEntrySummary, formatEntryTitle, formatTimelineLabels } from '../logEntries.format';
import { formatViolations } from '../readings.format';
import { getReadingStatus } from '../readings.rules';
import type { TimelineItem } from '../timeline.rules';
import { READING_APPEARANCES } from './burnAppearance';

const THUMBNAIL_SIZE = 72;
const MAX_TEXT_LINES = 3;

interface EntrySummaryProps {
  burn: Burn;
  item: Omit<TimelineItem, 'replacementIds'>;
}

/** The text of one timeline row. */
export function EntrySummary({ burn, item }: EntrySummaryProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const units = useUnitPreferences();
  const { entry, isCorrected } = item;
  const readingStatus = getReadingStatus(entry, burn.prescriptionSnapshot);
  const summary = formatEntrySummary(entry, units);
  const violations = formatViolations(entry, burn.prescriptionSnapshot, units);
  const strikeStyle = isCorrected && styles.struck;
  const detailProps = { variant: 'detail', color: 'textSecondary', style: strikeStyle } as const;
  return (
    <View style={styles.content}>
      <Row isSpread style={styles.titleRow}>
        <AppText
          variant="bodyStrong"
          color={isCorrected ? 'textSecondary' : 'text'}
          style={strikeStyle}
        >
          {formatEntryTitle(entry)}
        </AppText>
        {readingStatus !== 'unchecked' && !isCorrected && (
          <Pill
            label={t(`reading.statuses.${readingStatus}`)}
            {...READING_APPEARANCES[readingStatus]}
          />
        )}
      </Row>
      {summary ? <AppText {...detailProps}>{summary}</AppText> : null}
      {violations.map(violation => (
        <AppText key={violation} {...detailProps} color={isCorrected ? 'textSecondary' : 'danger'}>
          {violation}
        </AppText>
      ))}
      {entry.text ? (
        <AppText {...detailProps} numberOfLines={MAX_TEXT_LINES}>
          {entry.text}
        </AppText>
      ) : null}
      {formatTimelineLabels(item, burn.timeZone).map(label => (
        <AppText key={label} variant="captionStrong" color="warning" numberOfLines={MAX_TEXT_LINES}>
          {label}
        </AppText>
      ))}
      {entry.photoId ? (
        <PhotoImage
          photo={{ id: entry.photoId }}
          thumbnailSize={THUMBNAIL_SIZE}
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2, paddingBottom: spacing.lg },
  titleRow: { rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
  photo: { marginTop: spacing.xs },
});
