import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Burn } from '../../../services/records';
import { AppText, Button, IconTile, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { formatInstant } from '../../../shared/utils/date.utils';
import { createThemedStyles, maxFontScale, spacing, touchTarget } from '../../../theme';
import { formatDateHeading } from '../burns.format';
import { isOutOfRx } from '../readings.rules';
import type { TimelineItem } from '../timeline.rules';
import { KIND_APPEARANCES } from './burnAppearance';
import { EntrySummary } from './EntrySummary';

const TIME_COLUMN_WIDTH = 46;
const ICON_SIZE = 36;
const CONNECTOR_WIDTH = 2;

/** The item is spread into props, so that an unchanged row does not render again after a save. */
interface TimelineRowProps extends Omit<TimelineItem, 'replacementIds'> {
  burn: Burn;
  /** The `at` of the row above. A date heading separates rows of different days. */
  newerEntryAt: string | null;
  isLast: boolean;
  /** Offers a note for the action taken after an Out of Rx reading. */
  needsResponse: boolean;
}

function ResponseButton({ burnId }: { burnId: string }): ReactElement {
  const { t } = useTranslation('logEntries');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.response}>
      <Button
        variant="link"
        isCompact
        label={t('reading.noteAction')}
        onPress={() => navigation.navigate('LogEntryEditor', { burnId, kind: 'note' })}
        style={styles.responseButton}
      />
    </View>
  );
}

export const TimelineRow = memo(
  ({ burn, newerEntryAt, isLast, needsResponse, ...item }: TimelineRowProps): ReactElement => {
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { entry } = item;
    const { icon, tone } = KIND_APPEARANCES[entry.kind];
    const currentTone = isOutOfRx(entry) ? 'red' : tone;
    const dateHeading = formatDateHeading(entry.at, burn.timeZone);
    const startsDay =
      newerEntryAt === null || formatDateHeading(newerEntryAt, burn.timeZone) !== dateHeading;
    return (
      <View>
        {startsDay ? (
          <AppText role="heading" variant="detailStrong" style={styles.dateHeading}>
            {dateHeading}
          </AppText>
        ) : null}
        <Touchable
          onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
          style={styles.row}
        >
          <AppText
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale.chrome}
            style={styles.time}
          >
            {formatInstant(entry.at, 'time', burn.timeZone).replace(' ', '\n')}
          </AppText>
          <View style={styles.marker}>
            <IconTile
              icon={icon}
              tone={item.isCorrected ? 'neutral' : currentTone}
              size={ICON_SIZE}
            />
            {!isLast && <View style={styles.connector} />}
          </View>
          <EntrySummary burn={burn} item={item} />
        </Touchable>
        {needsResponse && <ResponseButton burnId={burn.id} />}
      </View>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    dateHeading: { paddingBottom: spacing.md },
    row: { flexDirection: 'row', minHeight: touchTarget.large },
    time: { minWidth: TIME_COLUMN_WIDTH, paddingTop: 1 },
    marker: { alignItems: 'center', marginRight: spacing.md },
    connector: { flex: 1, width: CONNECTOR_WIDTH, backgroundColor: colors.border },
    response: {
      alignItems: 'flex-start',
      marginTop: -spacing.lg,
      marginLeft: TIME_COLUMN_WIDTH + (ICON_SIZE - CONNECTOR_WIDTH) / 2,
      paddingLeft: spacing.lg,
      borderLeftWidth: CONNECTOR_WIDTH,
      borderLeftColor: colors.border,
    },
    responseButton: { minHeight: touchTarget.large, paddingRight: 0 },
  }),
);
