import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpeciesEntry, Tree, WaterObservation } from '../../../services/records';
import {
  AppText,
  IconTile,
  ItemSummary,
  Pill,
  Row,
  type IconName,
} from '../../../shared/components';
import { useIsTextLarge } from '../../../shared/hooks/useIsTextLarge';
import { formatCoordinates, type OptionalPoint } from '../../../shared/utils/coordinates.utils';
import { formatInstant } from '../../../shared/utils/date.utils';
import { formatNumber } from '../../../shared/utils/number.utils';
import { joinDetails } from '../../../shared/utils/text.utils';
import { spacing, type Tone } from '../../../theme';
import { PhotoImage } from '../../photos';
import {
  getConfirmedConfidence,
  getSpeciesCategory,
  getSpeciesStatus,
  type SpeciesStatus,
} from '../species.rules';
import {
  formatSpeciesName,
  formatSpeciesStatus,
  formatStemCount,
  formatTreeCondition,
  formatWaterType,
  formatMatch,
} from '../stewardship.format';
import { CATEGORY_ICONS } from './categoryIcons';
import { SpeciesName } from './SpeciesName';

const THUMBNAIL_SIZE = 72;
const NO_BREAK_SPACE = '\u00a0';

const CONDITION_TONES: Record<Tree['condition'], Tone> = {
  good: 'green',
  fair: 'yellow',
  poor: 'brand',
  dead: 'neutral',
};

const STATUS_APPEARANCES: Record<SpeciesStatus, { tone: Tone; icon: IconName }> = {
  confirmed: { tone: 'green', icon: 'checkmark-circle' },
  ready_to_confirm: { tone: 'yellow', icon: 'sparkles' },
  identify_later: { tone: 'neutral', icon: 'time' },
  no_match: { tone: 'neutral', icon: 'help-circle' },
  unconfirmed: { tone: 'neutral', icon: 'help-circle' },
};

function DateAndPoint({
  record,
}: {
  record: OptionalPoint & { observedAt: string | null };
}): ReactElement {
  const date = record.observedAt && formatInstant(record.observedAt, 'date');
  return (
    <AppText variant="caption" color="textSecondary">
      {joinDetails([date, formatCoordinates(record, 4).replace(' ', NO_BREAK_SPACE)])}
    </AppText>
  );
}

export function TreeCardContent({ record }: { record: Tree }): ReactElement {
  const { t } = useTranslation('stewardship');
  const tone = CONDITION_TONES[record.condition];
  const dbh = t('trees.dbhValue', { value: formatNumber(record.dbhIn) });
  return (
    <>
      <ItemSummary
        icon="leaf"
        iconTone={tone}
        title={record.species}
        subtitle={joinDetails([dbh, formatStemCount(record.count)])}
        hasChevron
      />
      <Row isSpread>
        <Pill tone={tone} label={formatTreeCondition(record.condition)} />
        <DateAndPoint record={record} />
      </Row>
    </>
  );
}

export function WaterCardContent({ record }: { record: WaterObservation }): ReactElement {
  return (
    <>
      <ItemSummary
        icon="water"
        iconTone="blue"
        title={formatWaterType(record.type)}
        subtitle={formatInstant(record.observedAt, 'date')}
        badge={record.condition ? <Pill label={record.condition} /> : null}
      />
      {record.notes ? (
        <AppText variant="detail" color="textSecondary" numberOfLines={3}>
          {record.notes}
        </AppText>
      ) : null}
    </>
  );
}

export function SpeciesCardContent({ record }: { record: SpeciesEntry }): ReactElement {
  const confidence = getConfirmedConfidence(record);
  const isStacked = useIsTextLarge();
  return (
    <View style={isStacked ? styles.speciesColumn : styles.speciesRow}>
      {record.photoId ? (
        <PhotoImage photo={{ id: record.photoId }} thumbnailSize={THUMBNAIL_SIZE} />
      ) : (
        <IconTile icon={CATEGORY_ICONS[getSpeciesCategory(record)]} size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.speciesDetails}>
        <SpeciesName name={formatSpeciesName(record)} scientificName={record.scientificName} />
        <Row>
          <Pill
            label={formatSpeciesStatus(record)}
            {...STATUS_APPEARANCES[getSpeciesStatus(record)]}
          />
          {confidence !== null && <Pill label={formatMatch(confidence)} />}
        </Row>
        <DateAndPoint record={record} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  speciesRow: { flexDirection: 'row', gap: spacing.md },
  speciesColumn: { gap: spacing.sm },
  speciesDetails: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
