import { use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { SheetContext } from '@/hooks/useSheet';
import { sizes, spacing } from '@/theme/metrics';

import { ErrorText } from './ErrorText';
import { FieldFrame } from './FieldFrame';
import { LabeledControl } from './LabeledControl';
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
  autoFocus = false,
  ...inputProps
}: LabeledInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const sheet = use(SheetContext);
  const shouldFocus = autoFocus && (sheet?.isShown ?? true);
  const controlHeight = sizes.control * useWindowDimensions().fontScale;
  const multilineHeights = { minHeight: 2 * controlHeight, maxHeight: 3 * controlHeight };
  return (
    <LabeledControl ref={containerRef} label={label} isOptional={isOptional}>
      <FieldFrame isFocused={isFocused} hasError={hasError}>
        <ThemedTextInput
          // `autoFocus` acts only on mount, so the input mounts again once its sheet is shown.
          key={String(shouldFocus)}
          autoFocus={shouldFocus}
          aria-label={label}
          {...inputProps}
          style={[
            styles.input,
            Boolean(trailing) && styles.beforeTrailing,
            inputProps.multiline && [styles.multiline, multilineHeights],
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            sheet?.setFocusedView(containerRef.current);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            sheet?.setFocusedView(null);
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
  input: { paddingLeft: spacing.lg, paddingRight: spacing.lg },
  beforeTrailing: { paddingRight: spacing.xs },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
