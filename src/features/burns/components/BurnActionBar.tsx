import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Burn } from '../../../services/records';
import { ActionBar, AppText, Icon, Touchable, type ButtonAction } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createThemedStyles, maxFontScale, radius, spacing, touchTarget } from '../../../theme';
import { canCancelBurn, isAwaitingIgnition, isBurnOpen } from '../burns.rules';
import type { BurnProgress } from '../burns.types';
import { useEntryMenu } from '../hooks/useEntryMenu';
import { useStatusActions } from '../hooks/useStatusActions';

const QUICK_KIND_ICONS = {
  behavior: 'flame-outline',
  mopup: 'water-outline',
  spot: 'alert-circle-outline',
  smoke: 'cloud-outline',
} as const;

function QuickButton({ icon, label, onPress }: Required<ButtonAction>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.quickButton}>
      <Icon name={icon} size={22} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={maxFontScale.chrome}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface BurnActionBarProps {
  burn: Burn;
  progress: BurnProgress;
  onRecordWeather(): Promise<void>;
}

export function BurnActionBar({
  burn,
  progress,
  onRecordWeather,
}: BurnActionBarProps): ReactElement {
  const { t } = useTranslation('burns');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const actions = useStatusActions(burn, progress);
  const burnId = burn.id;
  const isBeforeIgnition = isAwaitingIgnition(burn, progress);
  const showEntryMenu = useEntryMenu(
    burnId,
    canCancelBurn(burn, progress) ? actions.cancelBurn : null,
  );

  if (!isBurnOpen(burn)) {
    const exportAction: ButtonAction = {
      label: t('export'),
      icon: 'share-outline',
      onPress: () => navigation.navigate('Export', { scope: { kind: 'burn', burnId } }),
    };
    const reopenAction = { label: t('cancellation.reopen'), onPress: actions.reopenBurn };
    return (
      <ActionBar
        secondary={{ label: t('log.addEntry'), icon: 'add', onPress: () => showEntryMenu([]) }}
        primary={burn.status === 'complete' ? exportAction : reopenAction}
      />
    );
  }

  const quickKinds = [burn.status === 'mopup' ? 'mopup' : 'behavior', 'spot', 'smoke'] as const;
  return (
    <ActionBar
      primary={{
        label: t('log.recordWeather'),
        icon: 'thermometer',
        variant: isBeforeIgnition ? 'secondary' : 'primary',
        onPress: onRecordWeather,
      }}
    >
      <View style={styles.quickButtons}>
        {quickKinds.map(kind => (
          <QuickButton
            key={kind}
            icon={QUICK_KIND_ICONS[kind]}
            label={t(`log.quickKinds.${kind}`)}
            onPress={() => navigation.navigate('LogEntryEditor', { burnId, kind })}
          />
        ))}
        <QuickButton icon="add" label={t('log.more')} onPress={() => showEntryMenu(quickKinds)} />
      </View>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    quickButtons: { flexDirection: 'row', gap: spacing.sm },
    quickButton: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: touchTarget.large,
      paddingHorizontal: 3,
      paddingVertical: 6,
      borderRadius: radius.control,
      backgroundColor: tones.neutral.fill,
    },
  }),
);
