/**
 * The preview's JSX runtime. Browsers have no counterpart of a phone's text size setting, so this
 * applies `fontScale` to text elements by the rules that React Native applies on a device.
 */
import type {ElementType, Key, ReactElement} from 'react';
import * as runtime from 'react/jsx-runtime';
import {
  Animated,
  PixelRatio,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const TEXT_COMPONENTS = new Set<unknown>([Text, TextInput, Animated.Text]);

export function scaleTextProps(type: ElementType, props: TextProps): TextProps {
  if (!TEXT_COMPONENTS.has(type) || props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(
    PixelRatio.getFontScale(),
    props.maxFontSizeMultiplier || Infinity,
  );
  if (scale === 1) {
    return props;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && {fontSize: fontSize * scale}),
    ...(lineHeight && {lineHeight: lineHeight * scale}),
  };
  return {...props, style: [props.style, scaledStyle]};
}

export const Fragment = runtime.Fragment;

export function jsx(
  type: ElementType,
  props: TextProps,
  key?: Key,
): ReactElement {
  return runtime.jsx(type, scaleTextProps(type, props), key);
}

export function jsxs(
  type: ElementType,
  props: TextProps,
  key?: Key,
): ReactElement {
  return runtime.jsxs(type, scaleTextProps(type, props), key);
}
