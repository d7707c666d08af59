import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './FieldError';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useNativeControls } from '../NativeControlsContext';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  variant?: TextVariant;
  leading?: ReactNode;
  unit?: string;
  /** Inside a sheet, the input must report its focus so that the sheet clears the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  variant = 'bodyLarge',
  leading,
  unit,
  isInSheet,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const { SheetTextInput } = useNativeControls();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.danger : validBorderColor;
  return (
    <Stack gap="sm">
      <Text variant="bodyBold">{label}</Text>
      <Stack
        isRow
        gap="sm"
        style={[
          styles.frame,
          Boolean(leading) && styles.withLeading,
          { borderColor, backgroundColor: colors.card },
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={errorMessage ?? unit}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // The caret colour on iOS. Android would use it as an opaque highlight.
          selectionColor={Platform.select({ ios: colors.primary })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="titleSmall" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Stack>
      <FieldError fieldLabel={label} message={errorMessage} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  withLeading: { paddingLeft: SPACING.xs },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0 },
});
