import {createElement as createReactElement} from 'react';
import type {ElementType, ReactElement, ReactNode} from 'react';
import type {TextProps} from 'react-native';
import {scaleTextProps} from './jsx-runtime';

/** The JSX transform imports this instead of `jsx` for an element whose `key` follows a spread. */
export function createElement(
  type: ElementType,
  props: TextProps,
  ...children: ReactNode[]
): ReactElement {
  return createReactElement(type, scaleTextProps(type, props), ...children);
}
