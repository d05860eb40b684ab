import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from './AppText';

interface SectionCaptionProps {
  title: string;
  /** Shown at the end of the line: "5 of 7 complete". */
  detail?: string;
}

export function SectionCaption({ title, detail }: SectionCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    maxWidth: '100%',
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
});
