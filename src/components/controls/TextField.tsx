import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { Text } from '../primitives/Text';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colours } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      {!hideLabel && (
        <Text variant="labelStrong" style={styles.label}>
          {label}
        </Text>
      )}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          // Autofill would offer the owner's real name, number and address.
          autoComplete="off"
          cursorColor={colours.text.accent}
          placeholderTextColor={colours.text.muted}
          {...inputProps}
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
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colours, spacing, typography }) => ({
  label: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  // No lineHeight: iOS draws single-line input off centre when it is set.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    color: colours.text.primary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
