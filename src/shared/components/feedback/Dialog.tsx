import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles, maxFontScale, radius, spacing } from '../../../theme';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Overlay } from './Overlay';
import type { DialogOptions } from './useFeedback';

export interface DialogProps extends DialogOptions<string> {
  onClose(choice: string | null): void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  choices,
  cancelLabel,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Overlay accessibilityLabel={title} placement="center" isInline onClose={() => onClose(null)}>
      <View style={styles.dialog}>
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {!isTextLarge && <IconTile icon={icon} tone={tone} size={56} isRound />}
          <AppText
            role="heading"
            variant="heading"
            isCentered
            maxFontSizeMultiplier={maxFontScale.overlayTitle}
            style={styles.text}
          >
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.text}>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          {choices.map(({ value, label, variant }) => (
            <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
          ))}
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onClose(null)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    dialog: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 420,
      maxHeight: '92%',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    content: {
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.xl,
      paddingBottom: spacing.sm,
    },
    text: { alignSelf: 'stretch' },
    buttons: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
  }),
);
