import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { preferRefreshRate } from '@/api/device/refresh-rate';
import { liveRun } from '@/api/engine';

import { type Drawer, FrameScheduler } from './scheduler';

export const frames = new FrameScheduler(
  liveRun,
  (callback) => requestAnimationFrame(callback),
  preferRefreshRate,
);

liveRun.on('snapshot', () => frames.request());

/** Calls `drawer` on each frame while its screen is in front, and once after each render of the caller. */
export function useFrames(drawer: Drawer): void {
  const isFocused = useIsFocused();
  const draw = useEffectEvent(drawer);
  useEffect(() => (isFocused ? frames.add((frame) => draw(frame)) : undefined), [isFocused]);
  useEffect(() => frames.request());
}
