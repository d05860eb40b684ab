import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { toComparisonKey } from '../../utils/text.utils';
import { Chip } from '../ui/Chip';

const MAX_SUGGESTION_COUNT = 6;

interface SuggestionsProps {
  values: string[];
  typedText: string;
  onSelect(value: string): void;
}

/** Offers the `values` that contain `typedText`, until one of them is typed exactly. */
export function Suggestions({
  values,
  typedText,
  onSelect,
}: SuggestionsProps): ReactElement | null {
  const candidates = useMemo(
    () => values.map(value => ({ value, key: toComparisonKey(value) })),
    [values],
  );
  const typedKey = toComparisonKey(typedText);
  const matches = candidates.filter(({ key }) => key.includes(typedKey));
  if (matches.length === 0 || values.includes(typedText)) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ value }) => (
        <Chip key={value} role="button" label={value} onPress={() => onSelect(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingTop: 2 },
});
