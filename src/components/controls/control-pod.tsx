import type { ReactElement } from 'react';

import { liveRun } from '@/api/engine';
import { Control } from '@/core/sim/blocks/controls';
import { Button } from '@/ui/button';

/** The controls under one thumb. It fills its parent. */
export function ControlPod({ thumb }: { thumb: 'left' | 'right' }): ReactElement | null {
  return thumb === 'right' ? (
    <Button label="START" testID="start" onPress={() => liveRun.press(Control.StartPresses)} />
  ) : null;
}
