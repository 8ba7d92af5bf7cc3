import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { ErrorText } from './ErrorText';
import { FieldFrame, LabeledControl } from './FieldFrame';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface LabeledInputProps extends ThemedTextInputProps {
  label: string;
  isOptional?: boolean;
  /** Shown below the input. */
  errorText?: string;
  /** Marks the input as invalid where its message is shown elsewhere. */
  hasError?: boolean;
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
}

export function LabeledInput({
  label,
  isOptional,
  errorText,
  hasError = errorText !== undefined,
  trailing,
  ...inputProps
}: LabeledInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <LabeledControl label={label} isOptional={isOptional}>
      <FieldFrame isFocused={isFocused} hasError={hasError}>
        <ThemedTextInput
          aria-label={label}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </FieldFrame>
      {errorText !== undefined && <ErrorText text={errorText} />}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
