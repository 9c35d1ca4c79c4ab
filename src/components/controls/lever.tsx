import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/api/device/haptics';
import { liveRun, setControl } from '@/api/engine';
import { useRunSignal } from '@/components/run/use-run';
import { clicks, GATE_PUSH, leverAfter, type LeverKind } from '@/core/controls/levers';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import type { Box } from '@/ui/layout';

import { type GRIPS, lever, leverThrow } from './hardware';
import { useHardware } from './hardware-scene';
import { Placard, SliderArea } from './slider-area';
import { useKey } from './use-key';
import { holding } from './use-touch';

interface LeverProps {
  name: string;
  label: string;
  box: Box;
  kind: LeverKind;
  control: Control;
  grip: keyof typeof GRIPS;
  /** The keys that move it forwards and back. */
  codes: [string, string];
  /** Legends beside its slot, by travel. */
  legends?: [number, string][];
}

const AFTERBURNER = Control.Afterburner;
const STEP = 0.06;

/** A lever that stays where it is let go. */
export function Lever({
  name,
  label,
  box,
  kind,
  control,
  grip,
  codes,
  legends = [],
}: LeverProps): ReactElement {
  const initial = control === Control.Throttle ? 0 : 1;
  const travel = useSharedValue(initial);
  const taken = useSharedValue(0);
  const landedY = useSharedValue(0);
  const [rested, setRested] = useState(initial);
  const reach = leverThrow(box);
  const { gate = 1 } = kind;
  const move = (to: number): void => {
    'worklet';
    if (clicks(kind, travel.get(), to)) scheduleOnRN(playHaptic, 'medium');
    travel.set(to);
    setControl(control, Math.min(to / gate, 1));
    if (gate < 1) setControl(AFTERBURNER, Math.max(to - gate, 0) / (1 - gate));
  };
  const pan = usePanGesture({
    minDistance: 0,
    onBegin: ({ y }) => {
      'worklet';
      taken.set(travel.get());
      landedY.set(y);
      scheduleOnRN(holding, name, true);
    },
    onUpdate: ({ y }) => {
      'worklet';
      move(leverAfter(kind, taken.get(), (landedY.get() - y) / reach));
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(holding, name, false);
      scheduleOnRN(setRested, travel.get());
    },
  });
  const step = (direction: number): void => {
    liveRun.wake();
    const to = leverAfter(
      kind,
      travel.get(),
      direction * STEP + (direction > 0 && travel.get() === gate ? GATE_PUSH : 0),
    );
    move(to);
    setRested(to);
  };
  useKey(codes[0], (down) => down && step(1));
  useKey(codes[1], (down) => down && step(-1));
  const rest = (at: number): void => {
    travel.set(at);
    setRested(at);
  };
  useRunSignal('loaded', () => rest(initial));
  // Focus has a throttle of its own, which this one follows while it is out of sight.
  const isFocused = useIsFocused();
  useRunSignal('snapshot', (snapshot) => {
    if (!isFocused && control === Control.Throttle)
      rest(gate * snapshot[Snap.Throttle] + (1 - gate) * snapshot[TurbofanSnap.AfterburnerLever]);
  });
  useHardware(
    box,
    () =>
      lever(
        box,
        grip,
        legends.map(([at]) => at),
      ),
    () => [travel.get()],
  );
  return (
    <SliderArea
      name={name}
      label={label}
      box={box}
      gesture={pan}
      value={`${Math.round(100 * rested)}%`}
      onStep={step}
    >
      {legends.map(([at, legend]) => (
        <Placard key={legend} x={0.145 * box.width + 2} y={box.height / 2 - (at - 0.5) * reach}>
          {legend}
        </Placard>
      ))}
    </SliderArea>
  );
}
