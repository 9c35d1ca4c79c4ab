import type { Settings } from '@/core/settings/settings';

export interface FrameConditions {
  setting: Settings['frameRate'];
  lowPower: boolean;
  /** 0 while a finger is down. */
  sinceTouchS: number;
}

const IDLE_AFTER_S = 2;

/** The most frames a second that may be drawn. Auto spends 120 Hz only while a finger is down. */
export function frameRateHz({ setting, lowPower, sinceTouchS }: FrameConditions): number {
  if (sinceTouchS >= IDLE_AFTER_S) return 30;
  if (lowPower || setting === '60') return 60;
  return setting === '120' || sinceTouchS === 0 ? 120 : 60;
}
