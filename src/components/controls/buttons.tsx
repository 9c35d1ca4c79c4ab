import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/api/storage/settings';
import { useReading } from '@/components/run/use-run';
import { changeSettings } from '@/components/settings/change-settings';
import { DRIVE_MODES } from '@/core/choices';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { type Box, box as boxAt } from '@/ui/layout';
import { Text } from '@/ui/text';

import { selectSlot, shift } from './gears';
import { dashButton, type Hardware, paddle } from './hardware';
import { useHardware } from './hardware-scene';
import { PushButton } from './push-button';

interface SolidButtonProps {
  name: string;
  label: string;
  code: string;
  box: Box;
  build(box: Box): Hardware;
  onPress(): void;
  children: ReactNode;
}

function SolidButton({ box, build, onPress, ...props }: SolidButtonProps): ReactElement {
  const pressed = useRef(0);
  useHardware(
    box,
    () => build(box),
    () => [pressed.current],
  );
  const press = (): void => {
    pressed.current = 1;
    onPress();
  };
  return <PushButton {...props} style={box} onPress={press} onRelease={() => (pressed.current = 0)} />;
}

const MODE_TONES = { COMFORT: 'data', ECO: 'good', SPORT: 'accent' } as const;

export function ModeButton({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const mode = useSettings((settings) => settings.driveMode);
  const next = DRIVE_MODES[(DRIVE_MODES.indexOf(mode) + 1) % DRIVE_MODES.length];
  return (
    <SolidButton
      name="mode"
      label={t('controls.mode', { mode })}
      code="KeyM"
      box={box}
      build={dashButton}
      onPress={() => changeSettings({ driveMode: next })}
    >
      <Text variant="overline" tone={MODE_TONES[mode]} maxFontSizeMultiplier={1}>
        {mode}
      </Text>
    </SolidButton>
  );
}

function DriveButton({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const inDrive = useReading((snapshot) => snapshot[DriveSnap.LeverGear] > 0);
  return (
    <SolidButton
      name="drive"
      label={t(inDrive ? 'controls.toNeutral' : 'controls.toDrive')}
      code="KeyN"
      box={box}
      build={dashButton}
      onPress={() => selectSlot(inDrive ? 0 : 1)}
    >
      <Text variant="label" tone="dim" maxFontSizeMultiplier={1}>
        <Text variant="label" tone={inDrive ? 'dim' : 'accent'}>
          N
        </Text>
        /
        <Text variant="label" tone={inDrive ? 'accent' : 'dim'}>
          D
        </Text>
      </Text>
    </SolidButton>
  );
}

/** Two paddles, with N/D between them when the gearbox has it. */
export function Paddles({ box, withDrive }: { box: Box; withDrive: boolean }): ReactElement {
  const { t } = useTranslation();
  const { left, top, width, height } = box;
  const across = withDrive ? (width - 54) / 2 : 0.42 * width;
  return (
    <>
      {[-1, 1].map((side) => (
        <SolidButton
          key={side}
          name={side > 0 ? 'shift-up' : 'shift-down'}
          label={t(side > 0 ? 'controls.shiftUp' : 'controls.shiftDown')}
          code={side > 0 ? 'KeyE' : 'KeyQ'}
          box={boxAt(side > 0 ? left + width - across : left, top, across, height)}
          build={(own) => paddle(own, side)}
          onPress={() => shift(side)}
        >
          <Text variant="title" tone="onAccent">
            {side > 0 ? '+' : '−'}
          </Text>
        </SolidButton>
      ))}
      {withDrive && <DriveButton box={boxAt(left + width / 2 - 25, top + height / 2 - 24, 50, 48)} />}
    </>
  );
}
