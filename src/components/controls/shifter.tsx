import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useReading } from '@/components/run/use-run';
import { followFinger, type Knob, knobOf, slotOf } from '@/core/controls/gate';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { series } from '@/ui/draw/dial';
import type { Box } from '@/ui/layout';

import { selectSlot, shift } from './gears';
import { gatePitch, shifter } from './hardware';
import { useHardware } from './hardware-scene';
import { Placard, SliderArea } from './slider-area';
import { useKey } from './use-key';
import { useTouch } from './use-touch';

function SlotKey({ slot }: { slot: number }): null {
  useKey(slot === 0 ? 'KeyN' : `Digit${slot}`, (down) => down && selectSlot(slot));
  return null;
}

/** A gated lever. It follows the finger, and once let go stands wherever the gearbox has it. */
export function Shifter({ box, gears }: { box: Box; gears: number }): ReactElement {
  const { t } = useTranslation();
  const lever = useReading((snapshot) => snapshot[DriveSnap.LeverGear]);
  const held = useRef<Knob | null>(null);
  const [across, down] = gatePitch(box);
  const touch = useTouch(
    'shifter',
    (x, y) => {
      const before = held.current ? slotOf(held.current) : lever;
      held.current = followFinger(
        { column: (x - box.width / 2) / across + 1, row: (y - box.height / 2) / down },
        gears,
      );
      if (slotOf(held.current) !== before) selectSlot(slotOf(held.current));
    },
    () => (held.current = null),
  );
  useKey('KeyE', (pressed) => pressed && shift(1));
  useKey('KeyQ', (pressed) => pressed && shift(-1));
  useHardware(
    box,
    () => shifter(box, gears),
    (snapshot) => {
      const { column, row } = held.current ?? knobOf(snapshot[DriveSnap.LeverGear]);
      return [column, row];
    },
    gears,
  );
  return (
    <SliderArea
      bare
      name="shifter"
      label={t('controls.shifter')}
      box={box}
      gesture={touch}
      value={lever === 0 ? 'N' : String(lever)}
      onStep={shift}
    >
      {series(0, gears, 1).map((slot) => (
        <SlotKey key={slot} slot={slot} />
      ))}
      {series(1, gears, 1).map((slot) => (
        <Placard
          key={slot}
          dark
          x={box.width / 2 + (knobOf(slot).column - 1) * across}
          y={box.height * (0.5 + 0.39 * knobOf(slot).row)}
        >
          {String(slot)}
        </Placard>
      ))}
    </SliderArea>
  );
}
