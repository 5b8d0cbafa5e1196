import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import {
  fontFamily,
  MAX_FONT_SCALE,
  radius,
  size,
  spacing,
  typography,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'editable'> & {
  ref?: Ref<TextInput | null>;
  label: string;
  icon?: IconName;
  suffix?: string;
  trailing?: ReactNode;
  /** Shown below the field unless there is an `error`. */
  hint?: string;
  error?: string;
  disabled?: boolean;
};

export function TextField({
  ref,
  label,
  icon,
  suffix,
  trailing,
  hint,
  error,
  disabled,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
  );
  useAnnouncement(error);

  const idleColor: ColorName = isFocused ? 'primary' : 'muted';
  const stateColor = error ? 'error' : idleColor;
  const supportingText = error ?? hint;
  const isLabelResting =
    !isFocused && !inputProps.value && !inputProps.placeholder;
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, !!trailing && styles.boxWithTrailing]}
      >
        <View
          style={[
            styles.border,
            {
              borderColor: colors[disabled ? 'outline' : stateColor],
              borderWidth: error || isFocused ? 2 : 1,
            },
          ]}
        />
        {icon && <Icon name={icon} size={22} />}
        <View style={styles.texts}>
          <Text
            aria-hidden
            variant={isLabelResting ? 'bodyLarge' : 'caption'}
            color={stateColor}
          >
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={supportingText}
            readOnly={disabled}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            // The iOS number pads get a Done button only from this prop.
            returnKeyType="done"
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              isLabelResting && StyleSheet.absoluteFill,
              { color: disabled ? colors.muted : colors.text },
            ]}
          />
        </View>
        {!!suffix && <Text color="muted">{suffix}</Text>}
        {trailing}
      </Pressable>
      {!!supportingText && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'muted'}
          style={styles.supportingText}
        >
          {supportingText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  border: { position: 'absolute', inset: 0, borderRadius: radius.control },
  texts: { flex: 1 },
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    minHeight: 24,
    padding: 0,
    fontFamily: fontFamily.regular,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  supportingText: { paddingHorizontal: spacing.lg },
});
