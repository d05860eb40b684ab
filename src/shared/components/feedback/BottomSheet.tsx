import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, maxFontScale, radius, spacing } from '../../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  isInline?: boolean;
  /** False if the content handles vertical drags itself, as a map or a drawing surface does. */
  isScrollEnabled?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Open while it is mounted. It does not avoid the keyboard: put text fields on a screen. */
export function BottomSheet({
  title,
  isInline,
  isScrollEnabled = true,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Overlay accessibilityLabel={title} placement="bottom" isInline={isInline} onClose={onClose}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale.overlayTitle}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t('close')} color="textSecondary" onPress={onClose} />
        </View>
        <ScrollView
          scrollEnabled={isScrollEnabled}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    sheet: {
      maxHeight: '92%',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  }),
);
