import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Card,
  ItemSummary,
  LabeledValue,
  ListGroup,
  ListRow,
  Notice,
  QueryScreen,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { useUnitPreferences } from '../../../shared/preferences/unitPreferences';
import { formatDateTime } from '../../../shared/utils/date.utils';
import { spacing } from '../../../theme';
import { ExpandablePhoto } from '../../photos';
import { ForecastSummary } from '../../weather';
import { KIND_APPEARANCES, READING_APPEARANCES } from '../components/burnAppearance';
import { useTimelineItem, type BurnTimelineItem } from '../hooks/useTimeline';
import { formatEntryDetails, formatEntryTitle, formatTimelineLabels } from '../logEntries.format';
import { formatReadingCheck } from '../readings.format';
import { getReadingStatus } from '../readings.rules';
import type { TimelineItem } from '../timeline.rules';

function ReadingCheckNotice({ burn, item: { entry } }: BurnTimelineItem): ReactElement | null {
  const { t } = useTranslation('logEntries');
  const units = useUnitPreferences();
  const status = getReadingStatus(entry, burn.prescriptionSnapshot);
  if (status === 'unchecked') {
    return null;
  }
  const lines = [
    ...(status === 'out' ? [] : [t(`reading.${status}Message`)]),
    ...formatReadingCheck(entry, burn.prescriptionSnapshot, units),
  ];
  return (
    <Notice
      title={t(`reading.statuses.${status}`)}
      message={lines.join('\n')}
      {...READING_APPEARANCES[status]}
    />
  );
}

function CorrectionLinks({ item }: { item: TimelineItem }): ReactElement | null {
  const { t } = useTranslation('logEntries', { keyPrefix: 'correction' });
  const navigation = useAppNavigation();
  const { replacementIds, entry } = item;
  const links: Array<{ entryId: string; title: string }> = replacementIds.map((entryId, index) => ({
    entryId,
    title:
      replacementIds.length > 1
        ? t('viewNumberedReplacement', { number: index + 1 })
        : t('viewReplacement'),
  }));
  if (entry.correctsEntryId) {
    links.push({ entryId: entry.correctsEntryId, title: t('viewOriginal') });
  }
  return links.length === 0 ? null : (
    <ListGroup>
      {links.map(({ entryId, title }) => (
        <ListRow
          key={entryId}
          title={title}
          onPress={() => navigation.replace('LogEntry', { entryId })}
        />
      ))}
    </ListGroup>
  );
}

function EntryValues({ burn, item: { entry } }: BurnTimelineItem): ReactElement {
  const { t } = useTranslation('logEntries');
  const details = formatEntryDetails(entry, burn, useUnitPreferences());
  const isSingleColumn = useIsTextLarge() || entry.kind === 'checklist';
  return (
    <Card>
      <ItemSummary
        icon={KIND_APPEARANCES[entry.kind].icon}
        iconTone={KIND_APPEARANCES[entry.kind].tone}
        title={formatDateTime(entry.at, burn.timeZone)}
        subtitle={
          entry.recordedAt &&
          t('labels.written', { time: formatDateTime(entry.recordedAt, burn.timeZone) })
        }
      />
      {details.length > 0 && (
        <Row style={styles.values}>
          {details.map(detail => (
            <View key={detail.label} style={isSingleColumn ? styles.fullWidth : styles.halfWidth}>
              <LabeledValue {...detail} />
            </View>
          ))}
        </Row>
      )}
      {entry.text ? <LabeledValue label={t('form.notes')} value={entry.text} /> : null}
    </Card>
  );
}

function EntryDetails({ burn, item }: BurnTimelineItem): ReactElement {
  const { t } = useTranslation('logEntries');
  const navigation = useAppNavigation();
  const { entry } = item;
  const [firstLabel, ...otherLabels] = formatTimelineLabels(item, burn.timeZone);
  return (
    <Screen>
      <ScreenHeader title={formatEntryTitle(entry)} subtitle={burn.unitSnapshot?.name} />
      <ScrollBody>
        {firstLabel ? (
          <Notice icon="information-circle" title={firstLabel} message={otherLabels.join('\n')} />
        ) : null}
        <CorrectionLinks item={item} />
        <ReadingCheckNotice burn={burn} item={item} />
        {entry.photoId ? <ExpandablePhoto photo={{ id: entry.photoId }} /> : null}
        <EntryValues burn={burn} item={item} />
        {entry.kindDetails?.kind === 'forecast' && (
          <Card>
            <ForecastSummary forecast={entry.kindDetails} />
          </Card>
        )}
      </ScrollBody>
      {!item.isCorrected && (
        <ActionBar
          primary={{
            label: t('correction.action'),
            icon: 'create-outline',
            variant: 'secondary',
            onPress: () => navigation.navigate('LogEntryCorrection', { entryId: entry.id }),
          }}
        />
      )}
    </Screen>
  );
}

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  const { t } = useTranslation('logEntries');
  return (
    <QueryScreen query={useTimelineItem(route.params.entryId)} title={t('title')}>
      {data => <EntryDetails {...data} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-start', gap: spacing.md },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
