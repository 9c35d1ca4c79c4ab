import type { Ref } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { TextLook } from './text';

export interface LiveTextHandle {
  /** Shows `text` without a React render, and says whether it differs from what was showing. */
  show(text: string): boolean;
}

export interface LiveTextProps extends TextLook {
  ref: Ref<LiveTextHandle>;
  /** Give it a width or a flex: on a phone it does not grow with its text. */
  style?: StyleProp<TextStyle>;
  testID?: string;
}
