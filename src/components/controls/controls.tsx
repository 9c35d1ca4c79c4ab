import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { liveRun } from '@/api/engine';
import { useReading } from '@/components/run/use-run';
import type { AircraftBoxes, CarBoxes } from '@/components/stage/regions';
import { hasGate, shiftsItself } from '@/core/catalog/cars/cars';
import type { Gearbox } from '@/core/catalog/cars/schema';
import type { EngineId } from '@/core/catalog/ids';
import { AFTERBURNER_GATE, CLIMB_DETENT, LEVERS } from '@/core/controls/levers';
import { Control } from '@/core/sim/blocks/controls';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { Button } from '@/ui/button';
import { type Box, box } from '@/ui/layout';

import { ModeButton, Paddles } from './buttons';
import { Lever } from './lever';
import { MagnetoSwitch } from './magneto-switch';
import { Pedal } from './pedal';
import { Shifter } from './shifter';
import { StartButton } from './start-button';

export function CarControls({
  gearbox: { type, ratios },
  boxes,
}: {
  gearbox: Gearbox;
  boxes: CarBoxes;
}): ReactElement {
  return (
    <>
      {hasGate(type) ? (
        <Shifter box={boxes.shifter} gears={ratios.length} />
      ) : (
        <Paddles box={boxes.shifter} withDrive={shiftsItself(type)} />
      )}
      {!shiftsItself(type) && <Pedal name="clutch" box={boxes.clutch} />}
      <Pedal name="brake" box={boxes.brake} />
      <Pedal name="throttle" box={boxes.throttle} />
      <ModeButton box={boxes.mode} />
      <StartButton box={boxes.start} />
    </>
  );
}

export function SkipButton({ box: place }: { box: Box }): ReactElement | false {
  const { t } = useTranslation();
  const canSkip = useReading(
    (snapshot) =>
      snapshot[Snap.EngineOn] === 1 &&
      snapshot[Snap.Phase] !== RunPhase.Running &&
      snapshot[Snap.Skipping] === 0,
  );
  return (
    canSkip && (
      <Button
        testID="skip"
        label={t('controls.skip')}
        style={[{ position: 'absolute', paddingHorizontal: 0 }, place]}
        onPress={() => liveRun.press(Control.SkipPresses)}
      />
    )
  );
}

const THROTTLE = {
  name: 'throttle',
  control: Control.Throttle,
  codes: ['ArrowUp', 'ArrowDown'] as [string, string],
};

export function AircraftControls({ id, boxes }: { id: EngineId; boxes: AircraftBoxes }): ReactElement {
  const { t } = useTranslation();
  const { left, top, width, height } = boxes.levers;
  const third = (i: number): Box => box(left + (i * width) / 3, top, width / 3, height);
  const single = box(left + Math.max(width - 170, 0), top, Math.min(width, 170), height);
  return (
    <>
      {id === 'airliner' && (
        <Lever
          {...THROTTLE}
          label={t('controls.thrust')}
          box={single}
          kind={LEVERS.airliner}
          grip="white"
          legends={[
            [0, 'IDLE'],
            [CLIMB_DETENT, 'CLB'],
            [1, 'TO'],
          ]}
        />
      )}
      {id === 'fighter' && (
        <Lever
          {...THROTTLE}
          label={t('controls.throttle')}
          box={single}
          kind={LEVERS.fighter}
          grip="black"
          legends={[
            [0, 'IDLE'],
            [AFTERBURNER_GATE, 'MIL'],
            [1, 'AB'],
          ]}
        />
      )}
      {id === 'radial9' && (
        <>
          <Lever
            {...THROTTLE}
            label={t('controls.throttle')}
            box={third(0)}
            kind={LEVERS.plain}
            grip="black"
          />
          <Lever
            name="prop"
            label={t('controls.prop')}
            box={third(1)}
            kind={LEVERS.plain}
            control={Control.Prop}
            grip="blue"
            codes={['KeyO', 'KeyK']}
          />
          <Lever
            name="mixture"
            label={t('controls.mixture')}
            box={third(2)}
            kind={LEVERS.mixture}
            control={Control.Mixture}
            grip="red"
            codes={['KeyP', 'KeyL']}
          />
          <MagnetoSwitch box={boxes.magnetos} />
        </>
      )}
      <StartButton box={boxes.start} />
      <SkipButton box={boxes.skip} />
    </>
  );
}
