import { useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { CODE_LENGTH, normalizeCode } from '../../utils/code';
import { Text } from './Text';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  invalid?: boolean;
};

/** Latin letters without predictions: Android repeats composing text that the app has rewritten. */
const KEYBOARD_TYPE = Platform.select<TextInputProps['keyboardType']>({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/** A pasted whole code replaces `code`, although the input appends it. */
function applyEdit(code: string, text: string): string {
  const addedCode = text.startsWith(code)
    ? normalizeCode(text.slice(code.length))
    : '';
  return addedCode.length === CODE_LENGTH ? addedCode : normalizeCode(text);
}

/** One box per character, under a single invisible input that takes typing and pasting. */
export function CodeField({
  label,
  value,
  onChangeText,
  invalid,
  ...inputProps
}: Props) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function getBorderStyle(index: number) {
    const isActive = index === activeIndex;
    const validColor = isActive ? colors.primary : colors.muted;
    return {
      borderWidth: isActive ? 2 : 1,
      borderColor: invalid ? colors.error : validColor,
    };
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.card },
              getBorderStyle(index),
              index === CODE_LENGTH / 2 && styles.groupStart,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(applyEdit(value, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: value.length, end: value.length }}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 2,
  },
  groupStart: { marginLeft: spacing.md },
  // iOS delivers no touches to a view whose opacity is below 0.01. The caret is not
  // hidden separately, because Android offers Paste only beside a caret.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
});
