import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuns } from '@/api/storage/runs';
import { useSettings } from '@/api/storage/settings';
import { useEngine, useGearbox } from '@/components/run/use-machine';
import { changeSettings } from '@/components/settings/change-settings';
import { Links } from '@/components/slips/links';
import { eventName } from '@/components/slips/names';
import type { GearboxType } from '@/core/catalog/ids';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { DRAG_EVENTS } from '@/core/choices';
import { bestRun } from '@/core/drag/run';
import { factoryPassOf } from '@/core/figures';
import { OPPONENTS } from '@/core/settings/settings';
import { Button } from '@/ui/button';
import { ChoiceField, Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

import { useLaunchRpm, useStrip } from './use-strip';

const close = (): void => useStrip.setState({ isChoosing: false });

function Choices({ engine, gearboxId }: { engine: CarEngineDef; gearboxId: GearboxType }): ReactElement {
  const { t } = useTranslation();
  const { dragEvent: event, opponent, units, launchRpms } = useSettings();
  const runClass = { engineId: engine.carId, gearboxId, event };
  const best = useRuns(({ runs }) => bestRun(runs, runClass));
  const toBeat = { none: undefined, ghost: best, factory: factoryPassOf(runClass)?.times }[opponent];
  const hint = toBeat
    ? t('strip.toBeat', { time: toBeat.elapsedS.toFixed(3) })
    : opponent === 'ghost'
      ? t('strip.noGhost')
      : undefined;
  return (
    <>
      <ChoiceField
        label={t('strip.eventLabel')}
        options={DRAG_EVENTS}
        nameOf={(option) => eventName(t, option, units)}
        value={event}
        onChange={(dragEvent) => changeSettings({ dragEvent })}
      />
      <ChoiceField
        label={t('strip.opponentLabel')}
        hint={hint}
        options={OPPONENTS}
        nameOf={(option) => t(`strip.opponent.${option}`)}
        value={opponent}
        onChange={(next) => changeSettings({ opponent: next })}
      />
      <Field label={t('strip.launchRpm')} hint={t('strip.how')}>
        <Stepper
          value={useLaunchRpm(engine)}
          least={2 * engine.idleRpm}
          most={engine.redlineRpm}
          step={250}
          unit="rpm"
          onChange={(rpm) => changeSettings({ launchRpms: { ...launchRpms, [engine.id]: rpm } })}
        />
      </Field>
      <Links {...runClass} onLeave={close} />
    </>
  );
}

export function SetupSheet(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const gearbox = useGearbox();
  const isOpen = useStrip((strip) => strip.isOpen);
  if (engine.kind !== 'car' || !gearbox) {
    const toGarage = (): void => {
      close();
      router.push('/garage');
    };
    return (
      <Sheet
        title={t('strip.title')}
        onClose={close}
        footer={<Button kind="primary" label={t('strip.chooseCar')} style={{ flex: 1 }} onPress={toGarage} />}
      >
        <Text>{t('strip.noAircraft')}</Text>
        <Links onLeave={close} />
      </Sheet>
    );
  }
  const footer = (
    <>
      {isOpen && (
        <Button
          label={t('strip.leave')}
          onPress={() => useStrip.setState({ isOpen: false, isChoosing: false })}
        />
      )}
      <Button
        kind="primary"
        label={t('strip.enter')}
        style={{ flex: 1 }}
        onPress={() => useStrip.setState({ isOpen: true, isChoosing: false })}
      />
    </>
  );
  return (
    <Sheet title={t('strip.title')} onClose={close} footer={footer}>
      <Choices engine={engine} gearboxId={gearbox.id} />
    </Sheet>
  );
}
