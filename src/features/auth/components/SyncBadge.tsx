import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { largeTargetHitSlop, touchTarget } from '../../../theme';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** The sync state for a hero header. It opens Settings, or sign-in if there is no account. */
export function SyncBadge(): ReactElement {
  const navigation = useAppNavigation();
  const { state, label, icon } = useSyncStatus();
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate(state === 'localOnly' ? 'SignIn' : 'Settings')}
      hitSlop={largeTargetHitSlop}
      style={styles.badge}
    >
      <Pill tone="onHero" icon={icon} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: touchTarget.standard, justifyContent: 'center' },
});
