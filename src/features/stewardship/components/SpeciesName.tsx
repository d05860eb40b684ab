import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpeciesSuggestion } from '../../../services/records';
import { AppText } from '../../../shared/components';

export function SpeciesName({
  name,
  scientificName,
}: Omit<SpeciesSuggestion, 'confidence'>): ReactElement {
  return (
    <View style={styles.names}>
      <AppText variant="bodyStrong">{name}</AppText>
      {scientificName && scientificName !== name ? (
        <AppText variant="detail" color="textSecondary" style={styles.scientificName}>
          {scientificName}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexShrink: 1 },
  scientificName: { fontStyle: 'italic' },
});
