import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Text } from 'react-native';

import type { LiveTextProps } from './live-text-props';
import { textStyle } from './text';

/** One line of text that changes many times a second. */
export function LiveText({ ref, style, testID, ...look }: LiveTextProps): ReactElement {
  const element = useRef<HTMLElement>(null);
  useImperativeHandle(ref, () => ({
    show(next) {
      if (!element.current || element.current.textContent === next) return false;
      element.current.textContent = next;
      return true;
    },
  }));
  return <Text ref={element as never} testID={testID} numberOfLines={1} style={[textStyle(look), style]} />;
}
