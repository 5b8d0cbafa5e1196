import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** What react-native-web exports as `Text` and `TextInput`. */
type ForwardRefComponent = {
  render: (props: TextProps, ref: unknown) => ReactNode;
};

const DEFAULT_FONT_SIZE = 14;

/** CSS shrinks text beside a sibling by default. Yoga only limits it to its parent's width. */
function getYogaDefaults({ flex, flexShrink, maxWidth }: TextStyle): TextStyle {
  if (flex !== undefined || flexShrink !== undefined) return { minWidth: 0 };
  return { flexShrink: 0, maxWidth: maxWidth ?? '100%' };
}

function useNativeTextStyle(props: TextProps) {
  const { fontScale } = useWindowDimensions();
  const style = StyleSheet.flatten(props.style) ?? {};
  const maxScale =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const scale = Math.min(fontScale, maxScale ?? Infinity);
  return [
    getYogaDefaults(style),
    props.style,
    scale !== 1 && {
      fontSize: (style.fontSize ?? DEFAULT_FONT_SIZE) * scale,
      lineHeight: style.lineHeight && style.lineHeight * scale,
    },
  ];
}

/** Makes the browser size text as a phone does. react-native-web has no font scale of its own. */
export function emulateNativeTextLayout() {
  let fontScale = 1;
  // This listener precedes those of the components, which receive the same object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  for (const component of [Text, TextInput] as unknown[]) {
    const { render } = component as ForwardRefComponent;
    (component as ForwardRefComponent).render = (props, ref) =>
      render({ ...props, style: useNativeTextStyle(props) }, ref);
  }

  function setFontScale(scale: number) {
    fontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
  }

  return { setFontScale };
}
