import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ToastOutlet, Touchable } from '../../../shared/components';
import type { UnitTabParams } from '../../../shared/navigation/routes';
import { createThemedStyles, maxFontScale, spacing } from '../../../theme';

const TAB_ICONS = {
  Plans: 'document-text',
  Audits: 'shield-checkmark',
  Burns: 'flame',
  Stewardship: 'leaf',
} as const;

/** Sizes each tab to its label. The default bar's equal widths truncate "Stewardship" at 320 pt. */
export function UnitTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('unitDetail');
  const styles = useStyles();
  return (
    <>
      <ToastOutlet />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routeNames.map((routeName, routeIndex) => {
          const tabName = routeName as keyof UnitTabParams;
          const isSelected = routeIndex === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const icon = TAB_ICONS[tabName];
          return (
            <Touchable
              key={tabName}
              role="tab"
              aria-label={t(`tabs.${tabName}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(tabName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={maxFontScale.chrome}
              >
                {t(`tabs.${tabName}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  }),
);
