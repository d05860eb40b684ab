import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../theme';
import { DeferredBody } from './DeferredBody';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Uses the wider gap of a form. */
  isForm?: boolean;
}

/** The scrolling content of a screen, with its margins and the gap between its children. */
export function ScrollBody({ isForm, ...scrollViewProps }: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <DeferredBody>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isForm && styles.form, { paddingBottom }]}
        {...scrollViewProps}
      />
    </DeferredBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  form: { gap: spacing.lg },
});
