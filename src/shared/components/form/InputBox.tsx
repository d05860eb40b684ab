import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  spacing,
  touchTarget,
  typography,
  useTheme,
} from '../../../theme';
import { Icon, type IconName } from '../ui/Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** A bordered text input without a label. */
export function InputBox({
  icon,
  trailing,
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScale.content}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        // iOS scrolls the caret above the keyboard only if the field grows instead of scrolling.
        scrollEnabled={!inputProps.multiline || Boolean(hasError)}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          hasError && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    // Ember would be too close to the error color.
    focused: { borderColor: colors.text },
    invalid: { borderColor: colors.danger },
    // Keeps the error below a very long text in view.
    invalidInput: { maxHeight: 160 },
    icon: { paddingLeft: spacing.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touchTarget.standard,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 112, paddingTop: spacing.md, textAlignVertical: 'top' },
  }),
);
