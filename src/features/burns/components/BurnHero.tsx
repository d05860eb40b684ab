import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Burn } from '../../../services/records';
import { AppText, BackButton, HeroHeader, Touchable } from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsNarrowerThan } from '../../../shared/hooks/useIsTextLarge';
import { useNow } from '../../../shared/hooks/useNow';
import { formatDuration, formatInstant } from '../../../shared/utils/date.utils';
import { createThemedStyles, maxFontScale, radius, spacing, touchTarget } from '../../../theme';
import { SyncBadge } from '../../auth';
import { formatBurnStatus } from '../burns.format';
import { isBurnOpen } from '../burns.rules';
import type { BurnProgress, BurnStatus } from '../burns.types';
import { useStatusActions } from '../hooks/useStatusActions';

/** Below this width, the sync badge beside the title would truncate most unit names. */
const MIN_WIDTH_FOR_INLINE_BADGE = 375;

interface StatusSegmentProps {
  status: BurnStatus;
  currentStatus: BurnStatus;
  /** Omitted for a status that the burn cannot move to. */
  onSelect?(): Promise<void>;
}

function StatusSegment({ status, currentStatus, onSelect }: StatusSegmentProps): ReactElement {
  const styles = useStyles();
  const isSelected = status === currentStatus;
  const { runAction } = useAsyncAction(() => (isSelected ? undefined : onSelect?.()));
  const label = formatBurnStatus(status);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={!isSelected && !onSelect}
      onPress={runAction}
      style={[styles.segment, isSelected && styles.selectedSegment]}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'onHero'}
        maxFontSizeMultiplier={maxFontScale.chrome}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface BurnHeroProps {
  burn: Burn;
  progress: BurnProgress;
}

export const BurnHero = memo(({ burn, progress }: BurnHeroProps): ReactElement => {
  const { t } = useTranslation('burns');
  const styles = useStyles();
  const now = useNow();
  const actions = useStatusActions(burn, progress);
  const { ignitedAt } = progress;
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_INLINE_BADGE);
  const isOpen = isBurnOpen(burn);
  const ignitionText = ignitedAt
    ? t('log.sinceIgnition', { duration: formatDuration(now.getTime() - Date.parse(ignitedAt)) })
    : t('log.notIgnited');
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: maxFontScale.chrome };
  return (
    <HeroHeader isBurning={isOpen} style={styles.hero}>
      <View style={styles.toolbar}>
        <BackButton color="onHero" />
        <View style={styles.titles}>
          <AppText role="heading" variant="subheading" color="onHero" {...textProps}>
            {burn.unitSnapshot?.name ?? t('title')}
          </AppText>
          <View style={[styles.subtitleRow, isNarrow && styles.badgeRow]}>
            <AppText
              variant="detail"
              color={isOpen ? 'onHeroMuted' : 'onHeroSecondary'}
              style={styles.subtitle}
              {...textProps}
            >
              {isOpen ? ignitionText : formatInstant(burn.startedAt, 'date', burn.timeZone)}
            </AppText>
            {isNarrow && <SyncBadge />}
          </View>
        </View>
        {!isNarrow && <SyncBadge />}
      </View>
      {isOpen && (
        <View role="radiogroup" aria-label={t('log.status')} style={styles.segments}>
          <StatusSegment status="active" currentStatus={burn.status} />
          <StatusSegment status="mopup" currentStatus={burn.status} onSelect={actions.startMopup} />
          <StatusSegment
            status="complete"
            currentStatus={burn.status}
            onSelect={actions.requestCompletion}
          />
        </View>
      )}
    </HeroHeader>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    hero: { paddingBottom: spacing.md },
    toolbar: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.lg },
    titles: { flex: 1 },
    subtitleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    // Offsets the empty part of the badge's touch target.
    badgeRow: { marginVertical: -spacing.xs },
    subtitle: { flexGrow: 1, flexBasis: 88, paddingRight: spacing.xs },
    segments: { flexDirection: 'row', gap: 6 },
    segment: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: touchTarget.large,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control,
      backgroundColor: tones.onHero.fill,
    },
    selectedSegment: { backgroundColor: colors.primary },
  }),
);
