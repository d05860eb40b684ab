import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { Burn } from '../../../services/records';
import { Button, Footnote, QueryFallback, Row, SectionCaption } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { spacing, touchTarget } from '../../../theme';
import { isBurnOpen } from '../burns.rules';
import type { BurnProgress } from '../burns.types';
import { useTimeline } from '../hooks/useTimeline';
import { needsResponseNote } from '../readings.rules';
import { buildTimeline, type TimelineItem } from '../timeline.rules';
import { TimelineRow } from './TimelineRow';
import { WeatherChart } from './WeatherChart';

const TimelineToolbar = memo(({ burn }: { burn: Burn }): ReactElement => {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  const [isChartVisible, setIsChartVisible] = useState(false);
  const buttonProps = { variant: 'link', isCompact: true, style: styles.toolbarButton } as const;
  return (
    <View>
      <Row style={styles.toolbar}>
        <View style={styles.caption}>
          <SectionCaption title={t('log.timeline')} />
        </View>
        <Button
          icon={isChartVisible ? 'chevron-up' : 'analytics'}
          label={t('log.chart')}
          accessibilityLabel={t(isChartVisible ? 'chart.hide' : 'chart.show')}
          onPress={() => setIsChartVisible(!isChartVisible)}
          {...buttonProps}
        />
        <Button
          icon="information-circle-outline"
          label={t('log.details')}
          accessibilityLabel={t('details.title')}
          onPress={() => navigation.navigate('BurnDetails', { burnId: burn.id })}
          {...buttonProps}
        />
      </Row>
      {isChartVisible && <WeatherChart burn={burn} />}
    </View>
  );
});

interface TimelineProps {
  burn: Burn;
  progress: BurnProgress;
  /** Scrolls with the list, above the entries. */
  children: ReactNode;
}

/** A virtualized list of the loaded entries, newest first. */
export function Timeline({ burn, progress, children }: TimelineProps): ReactElement {
  const { t } = useTranslation('burns');
  const { query, loadNextPage } = useTimeline(burn.id);
  const { data } = query;
  const items = useMemo(
    () => (data ? buildTimeline(burn, data.entries, data.correctionLinks).reverse() : []),
    [burn, data],
  );

  function renderRow({ item, index }: ListRenderItemInfo<TimelineItem>): ReactElement {
    return (
      <TimelineRow
        burn={burn}
        entry={item.entry}
        isCorrected={item.isCorrected}
        hasCompetingCorrection={item.hasCompetingCorrection}
        isLate={item.isLate}
        afterCompletion={item.afterCompletion}
        newerEntryAt={items[index - 1]?.entry.at ?? null}
        isLast={index === items.length - 1}
        needsResponse={
          isBurnOpen(burn) && !item.isCorrected && needsResponseNote(item.entry, progress)
        }
      />
    );
  }

  return (
    <FlatList
      testID="timeline"
      data={items}
      keyExtractor={item => item.entry.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{children}</View>
          <TimelineToolbar burn={burn} />
        </>
      }
      ListEmptyComponent={
        data ? (
          <Footnote>{t('log.emptyTimeline')}</Footnote>
        ) : (
          <View style={styles.fallback}>
            <QueryFallback query={query} />
          </View>
        )
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // The weather panel of an open burn leaves room for fewer rows.
      initialNumToRender={isBurnOpen(burn) ? 3 : 5}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // The fallback has its own margins.
  fallback: { marginHorizontal: -spacing.lg },
  header: { gap: spacing.md },
  toolbar: { justifyContent: 'flex-end', gap: 0, marginRight: -spacing.sm },
  caption: { flexGrow: 1, paddingBottom: spacing.sm },
  toolbarButton: { gap: spacing.xs, minHeight: touchTarget.large, paddingHorizontal: spacing.sm },
});
