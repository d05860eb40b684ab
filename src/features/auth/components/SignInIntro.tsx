import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, type IconName } from '../../../shared/components';
import { maxFontScale, spacing } from '../../../theme';

interface SignInIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Short enough that the field below stays above the keyboard of a small phone. */
export function SignInIntro({ icon, title, message }: SignInIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} />
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={maxFontScale.chrome}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary" maxFontSizeMultiplier={maxFontScale.chrome}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingTop: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
