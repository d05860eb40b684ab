import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxFontScale, spacing, touchTarget, useTheme } from '../../../theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a cross instead of the back arrow. */
  isClose?: boolean;
  /** One `IconButton`. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isClose,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const lineProps = {
    isCentered: true,
    numberOfLines: useIsTextLarge() ? 2 : 1,
    maxFontSizeMultiplier: maxFontScale.chrome,
  };
  return (
    <View style={[styles.header, { paddingTop }]}>
      <FocusedStatusBar isOnDark={isDark} />
      <BackButton isClose={isClose} />
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" {...lineProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary" {...lineProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingBottom: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    titles: { flex: 1 },
    trailing: { minWidth: touchTarget.standard },
  }),
);
