import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { liveRun } from '@/api/engine';
import { SkipButton } from '@/components/controls/controls';
import { StartButton } from '@/components/controls/start-button';
import { Readout } from '@/components/frames/readout';
import { useControl, useReading } from '@/components/run/use-run';
import type { EngineDef } from '@/core/catalog/engines';
import { AFTERBURNER_GATE } from '@/core/controls/levers';
import { Control } from '@/core/sim/blocks/controls';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { box } from '@/ui/layout';
import { Slider } from '@/ui/slider';
import { space } from '@/ui/tokens';

/** The first part of the hold slider's travel releases the engine. */
const RELEASED_BELOW = 0.06;

/** START, a throttle that stays put, and a dynamometer that holds the speed. */
export function BenchControls({ engine }: { engine: EngineDef }): ReactElement {
  const { t } = useTranslation();
  const gate = engine.kind === 'turbofan' && engine.afterburnerK > 0 ? AFTERBURNER_GATE : 1;
  const [lever, setLever] = useState(
    () =>
      gate * liveRun.snapshot[Snap.Throttle] + (1 - gate) * liveRun.snapshot[TurbofanSnap.AfterburnerLever],
  );
  const [hold, setHold] = useState(0);
  const running = useReading((snapshot) => snapshot[Snap.Phase] === RunPhase.Running);
  const heldRpm =
    engine.kind === 'turbofan' || hold < RELEASED_BELOW
      ? 0
      : 50 * Math.round((engine.idleRpm + hold * (engine.redlineRpm - engine.idleRpm)) / 50);
  useControl(Control.HoldRpm, running ? heldRpm : 0);
  // A car's pedal springs back. An aircraft's lever stays where it is left.
  useEffect(() => (engine.kind === 'car' ? () => liveRun.set(Control.Throttle, 0) : undefined), [engine]);
  const move = (to: number): void => {
    setLever(to);
    liveRun.wake();
    liveRun.set(Control.Throttle, Math.min(to / gate, 1));
    liveRun.set(Control.Afterburner, to > gate ? (to - gate) / (1 - gate) : 0);
  };
  return (
    <View style={{ flexDirection: 'row', gap: space.l }}>
      <View style={{ width: 80, height: 104, justifyContent: 'flex-end' }}>
        <StartButton box={box(4, 4, 72, 72)} />
        <Readout
          variant="overline"
          tone="dim"
          style={{ textAlign: 'center' }}
          read={({ snapshot }) => `${10 * Math.round(snapshot[Snap.Rpm] / 10)} rpm`}
        />
      </View>
      <View style={{ flex: 1, gap: space.s }}>
        <Slider
          label={t('controls.throttle')}
          value={lever}
          valueText={lever > gate ? 'AB' : `${Math.round((100 * lever) / gate)}%`}
          onChange={move}
        />
        {engine.kind !== 'turbofan' && (running || engine.kind === 'car') && (
          <Slider
            label={t('focus.hold')}
            value={hold}
            valueText={heldRpm > 0 ? `${heldRpm} rpm` : t('common.off')}
            onChange={setHold}
          />
        )}
        {engine.kind !== 'car' && <SkipButton box={box(0, 56, 150, 44)} />}
      </View>
    </View>
  );
}
