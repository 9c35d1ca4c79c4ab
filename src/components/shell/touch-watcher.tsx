import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { frames } from '@/components/frames/use-frames';

const watch = ({ nativeEvent }: GestureResponderEvent): void =>
  frames.setTouching('screen', nativeEvent.touches.length > 0);

/**
 * Tells the frame scheduler of every touch. A gesture that takes a touch over cancels it here, and so
 * reports its own.
 */
export function TouchWatcher({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={watch}
      onTouchEnd={watch}
      onTouchCancel={() => frames.setTouching('screen', false)}
    >
      {children}
    </View>
  );
}
