import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHECKLIST_ANSWERS } from '../../../services/records';
import { AppText, ListGroup, SegmentedControl } from '../../../shared/components';
import { spacing } from '../../../theme';
import type { ChecklistItem } from '../burns.types';

interface ChecklistInputProps {
  items: ChecklistItem[];
  onChange(items: ChecklistItem[]): void;
}

/** Tapping the selected answer clears it. */
export function ChecklistInput({ items, onChange }: ChecklistInputProps): ReactElement {
  const { t } = useTranslation('logEntries');
  const options = CHECKLIST_ANSWERS.map(value => ({
    value,
    label: t(`checklist.answers.${value}`),
  }));

  function toggleAnswer(target: ChecklistItem, tappedAnswer: ChecklistItem['answer']): void {
    const answer = tappedAnswer === target.answer ? null : tappedAnswer;
    onChange(items.map(item => (item === target ? { ...item, answer } : item)));
  }

  return (
    <ListGroup>
      {items.map(item => (
        <View key={item.question} style={styles.item}>
          <AppText>{item.question}</AppText>
          <SegmentedControl
            accessibilityLabel={item.question}
            options={options}
            value={item.answer}
            onChange={answer => toggleAnswer(item, answer)}
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.lg },
});
