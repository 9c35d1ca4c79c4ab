import { type ReactNode, useEffect } from 'react';

import { frames } from '@/components/frames/use-frames';

const POINTER_EVENTS = ['pointerdown', 'pointerup', 'pointercancel'] as const;

/** Tells the frame scheduler of every finger and mouse button. */
export function TouchWatcher({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    for (const type of POINTER_EVENTS) {
      window.addEventListener(
        type,
        ({ pointerId }) => frames.setTouching(pointerId, type === 'pointerdown'),
        {
          capture: true,
          signal: listening.signal,
        },
      );
    }
    return () => listening.abort();
  }, []);
  return children;
}
