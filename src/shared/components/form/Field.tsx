import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScale, spacing } from '../../../theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="detailStrong" style={styles.text}>
          {label}
        </AppText>
        {isOptional && (
          <AppText
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale.chrome}
          >
            {t('optional')}
          </AppText>
        )}
      </View>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.line}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="detail" color="danger" style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
