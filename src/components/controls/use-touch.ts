import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';

import { liveRun } from '@/api/engine';
import { frames } from '@/components/frames/use-frames';

/** Tells the run and the frame scheduler that a control is, or is no longer, under a finger or key. */
export function holding(name: string, held: boolean): void {
  frames.setTouching(name, held);
  if (held) liveRun.wake();
}

/** Follows one finger from the moment that it lands, whatever other fingers are doing. A cancelled touch lifts. */
export function useTouch(
  name: string,
  move: (x: number, y: number, landed: boolean) => void,
  lift?: () => void,
): PanGesture {
  return usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x, y }) => {
      holding(name, true);
      move(x, y, true);
    },
    onUpdate: ({ x, y }) => move(x, y, false),
    onFinalize: () => {
      holding(name, false);
      lift?.();
    },
  });
}
