import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AuditRating } from '../../../services/records';
import { AppText, Row } from '../../../shared/components';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { MAX_AUDIT_SCORE, RATING_MIN_SCORES } from '../audits.rules';

const MARKER_SIZE = 22;
const RATINGS = Object.keys(RATING_MIN_SCORES) as AuditRating[];
const TICK_SCORES = [...Object.values(RATING_MIN_SCORES), MAX_AUDIT_SCORE];

/** Marks `score` on the three rating bands, which are equally wide. */
export function ScoreScale({ score }: { score: number }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const fraction = (score - RATING_MIN_SCORES.green) / (MAX_AUDIT_SCORE - RATING_MIN_SCORES.green);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.bands}>
        {RATINGS.map(rating => (
          <View key={rating} style={[styles.band, { backgroundColor: tones[rating].solid }]} />
        ))}
        <View style={[styles.marker, { left: `${fraction * 100}%` }]} />
      </View>
      <Row isSpread>
        {TICK_SCORES.map(tickScore => (
          <AppText
            key={tickScore}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.tick}
          >
            {tickScore}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scale: { alignSelf: 'stretch', gap: spacing.xs },
    bands: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      height: MARKER_SIZE,
      marginHorizontal: MARKER_SIZE / 2,
    },
    band: { flex: 1, height: 10, borderRadius: radius.round },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderWidth: 3,
      borderColor: colors.surface,
      borderRadius: radius.round,
      backgroundColor: colors.text,
    },
    tick: { minWidth: MARKER_SIZE },
  }),
);
