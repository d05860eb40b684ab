import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../../theme';
import { ContourLines } from './ContourLines';
import { DeferredBody } from './DeferredBody';
import { FocusedStatusBar } from './FocusedStatusBar';

interface HeroHeaderProps {
  /** Charcoal instead of ember, so that red stands out during a burn. */
  isBurning?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeroHeader({ isBurning, style, children }: HeroHeaderProps): ReactElement {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const backgroundColor = isBurning ? colors.heroBurning : colors.hero;
  return (
    <View style={[styles.hero, { paddingTop, backgroundColor }, style]}>
      <FocusedStatusBar isOnDark />
      <DeferredBody placeholder={null}>
        <ContourLines />
      </DeferredBody>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
