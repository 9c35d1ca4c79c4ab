import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { record } from './pen';
import { release } from './release';

let blankPicture: SkPicture | undefined;
const blank = (): SkPicture => (blankPicture ??= record({ width: 1, height: 1 }, () => undefined));

/**
 * A picture for a canvas, and a function that replaces it and frees the one before. A canvas takes new props
 * some time after React has, but reads a shared value as it draws, so it never meets a picture that was freed.
 */
export function usePicture(): [SharedValue<SkPicture>, (picture: SkPicture) => void] {
  const shown = useSharedValue(blank());
  const owned = useRef<SkPicture>(undefined);
  const show = useCallback(
    (picture?: SkPicture): void => {
      shown.set(picture ?? blank());
      if (owned.current) release(owned.current);
      owned.current = picture;
    },
    [shown],
  );
  useEffect(() => () => show(), [show]);
  return [shown, show];
}
