import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '../layout/Row';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { Field, type FieldProps } from './Field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: ReadonlyArray<ChoiceOption<Value>>;
  value: Value | null;
  onChange(value: Value): void;
  /** If set, tapping the selected chip calls this. */
  onClear?(): void;
  isLarge?: boolean;
  chipStyle?: StyleProp<ViewStyle>;
}

/** One choice among chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  onClear,
  isLarge,
  chipStyle,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            isLarge={isLarge}
            isSelected={option.value === value}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
            style={chipStyle}
          />
        ))}
      </Row>
    </Field>
  );
}
