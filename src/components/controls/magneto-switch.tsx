import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/api/device/haptics';
import { liveRun } from '@/api/engine';
import { useRunSignal } from '@/components/run/use-run';
import { MAGNETO_POSITIONS } from '@/core/choices';
import { Control, Magnetos } from '@/core/sim/blocks/controls';
import type { Box } from '@/ui/layout';

import { rotarySwitch } from './hardware';
import { useHardware } from './hardware-scene';
import { Placard, SliderArea } from './slider-area';
import { useKey } from './use-key';
import { useTouch } from './use-touch';

/** Touching its left half turns it one place towards OFF, and its right half one place towards BOTH. */
export function MagnetoSwitch({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const [position, setPosition] = useState<number>(Magnetos.Both);
  const step = (direction: number): void => {
    const next = Math.min(Math.max(position + direction, Magnetos.Off), Magnetos.Both);
    setPosition(next);
    liveRun.set(Control.Magnetos, next);
    playHaptic('light');
  };
  const touch = useTouch('magnetos', (x, _y, landed) => landed && step(x < box.width / 2 ? -1 : 1));
  useKey('Comma', (down) => down && step(-1));
  useKey('Period', (down) => down && step(1));
  useRunSignal('loaded', () => setPosition(Magnetos.Both));
  useHardware(
    box,
    () => rotarySwitch(box),
    () => [position],
  );
  return (
    <SliderArea
      bare
      name="magnetos"
      label={t('controls.magnetos')}
      box={box}
      gesture={touch}
      value={MAGNETO_POSITIONS[position]}
      onStep={step}
    >
      {MAGNETO_POSITIONS.map((name, i) => (
        <Placard
          key={name}
          x={box.width / 2 + [-0.4, -0.15, 0.13, 0.42][i] * box.height}
          y={box.height * (i % 3 === 0 ? 0.3 : 0.17)}
        >
          {name}
        </Placard>
      ))}
    </SliderArea>
  );
}
