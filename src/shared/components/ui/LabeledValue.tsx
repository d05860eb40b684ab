import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function LabeledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
