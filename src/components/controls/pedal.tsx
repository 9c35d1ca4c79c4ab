import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { setControl } from '@/api/engine';
import { useRunSignal } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import type { Box } from '@/ui/layout';

import { pedal } from './hardware';
import { useHardware } from './hardware-scene';
import { SliderArea } from './slider-area';
import { useKey } from './use-key';
import { holding } from './use-touch';

const PEDALS = {
  clutch: { control: Control.Clutch, code: 'KeyC' },
  brake: { control: Control.Brake, code: 'ArrowDown' },
  throttle: { control: Control.Throttle, code: 'ArrowUp' },
};
/** The top of a pedal is all full travel, so that a thumb finds it easily. */
const TRAVEL_SHARE = 0.72;
/** A key lets the clutch in over this long, as a foot would. */
const CLUTCH_KEY_MS = 1200;

/** An analogue pedal: the higher the finger, the further it is pressed. */
export function Pedal({ name, box }: { name: keyof typeof PEDALS; box: Box }): ReactElement {
  const { t } = useTranslation();
  const { control, code } = PEDALS[name];
  const { height } = box;
  const travel = useSharedValue(0);
  const [rested, setRested] = useState(0);
  const [easing, setEasing] = useState(false);
  const move = (to: number): number => {
    'worklet';
    const within = Math.min(Math.max(to, 0), 1);
    travel.set(within);
    setControl(control, within);
    return within;
  };
  const pan = usePanGesture({
    minDistance: 0,
    onBegin: ({ y }) => {
      'worklet';
      move((height - y) / (TRAVEL_SHARE * height));
      scheduleOnRN(holding, name, true);
    },
    onUpdate: ({ y }) => {
      'worklet';
      move((height - y) / (TRAVEL_SHARE * height));
    },
    onFinalize: () => {
      'worklet';
      move(0);
      scheduleOnRN(holding, name, false);
    },
  });
  useKey(code, (down) => {
    holding(code, down);
    setEasing(!down && name === 'clutch');
    if (down || name !== 'clutch') move(Number(down));
  });
  useEffect(() => {
    if (!easing) return;
    const timer = setInterval(() => {
      travel.set(Math.max(travel.get() - 20 / CLUTCH_KEY_MS, 0));
      setControl(control, travel.get());
      if (travel.get() === 0) setEasing(false);
    }, 20);
    return () => clearInterval(timer);
  }, [easing, control, travel]);
  useRunSignal('loaded', () => move(0));
  useHardware(
    box,
    () => pedal(box, name === 'throttle'),
    (snapshot) => [Math.max(travel.get(), name === 'clutch' ? snapshot[DriveSnap.Clutch] : 0)],
  );
  const step = (direction: number): void => {
    holding(name, true);
    setRested(move(travel.get() + 0.1 * direction));
    holding(name, false);
  };
  return (
    <SliderArea
      name={name}
      label={t(`controls.${name}`)}
      box={box}
      gesture={pan}
      value={`${Math.round(100 * rested)}%`}
      onStep={step}
    />
  );
}
