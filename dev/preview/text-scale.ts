import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** react-native-web defines Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's text size setting, which react-native-web lacks. */
export function simulateFontScale(fontScale: number): void {
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleProps(props, fontScale), ref);
  }

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
