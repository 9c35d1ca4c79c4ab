import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePro } from '@/api/purchases/pro';
import { useSettings } from '@/api/storage/settings';
import { restore, useOffer } from '@/components/pro/pro-offer';
import { useEngine, useGearbox } from '@/components/run/use-machine';
import { CARS } from '@/core/catalog/cars/cars';
import { CLUTCH_MODES } from '@/core/choices';
import {
  CLUSTER_IDS,
  DRIVE_SIDES,
  FRAME_RATES,
  LANGUAGES,
  LEVELS,
  LIGHTINGS,
  type Settings,
  UNIT_SYSTEMS,
} from '@/core/settings/settings';
import { Button } from '@/ui/button';
import { ChoiceField, Section } from '@/ui/field';
import { Column, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { changeSettings } from './change-settings';

/** Each language under its own name, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };
const SWITCH = ['on', 'off'] as const;

function GearboxField(): ReactElement | null {
  const { t } = useTranslation();
  const { id, carId } = useEngine();
  const gearbox = useGearbox();
  const gearboxes = useSettings((settings) => settings.gearboxes);
  const types = carId ? CARS[carId].gearboxes.map(({ type }) => type) : [];
  if (!gearbox || types.length < 2) return null;
  return (
    <ChoiceField
      label={t('settings.gearbox')}
      hint={t(`engines.gearbox.${gearbox.type}`)}
      options={types}
      nameOf={(type) => t(`settings.gearboxName.${type}`)}
      value={gearbox.type}
      onChange={(type) => changeSettings({ gearboxes: { ...gearboxes, [id]: type } })}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { t: common } = useTranslation(undefined, { keyPrefix: 'common' });
  const settings = useSettings();
  const pro = usePro();
  const busy = useOffer((offer) => offer.busy);
  const bind = <Key extends keyof Settings>(
    key: Key,
  ): { value: Settings[Key]; onChange(value: Settings[Key]): void } => ({
    value: settings[key],
    onChange: (value) => changeSettings({ [key]: value }),
  });
  return (
    <Screen title={t('title')}>
      <Column>
        <Section title={t('driving')}>
          <GearboxField />
          <ChoiceField
            label={t('clutch')}
            hint={t(`clutchHint.${settings.clutchMode}`)}
            options={CLUTCH_MODES}
            nameOf={String}
            {...bind('clutchMode')}
          />
          <ChoiceField
            label={t('side')}
            hint={t('sideHint')}
            options={DRIVE_SIDES}
            nameOf={(side) => t(`sideName.${side}`)}
            {...bind('driveSide')}
          />
          <ChoiceField
            label={t('haptics')}
            options={SWITCH}
            nameOf={(state) => common(state)}
            value={settings.hapticsOn ? 'on' : 'off'}
            onChange={(state) => changeSettings({ hapticsOn: state === 'on' })}
          />
        </Section>
        <Section title={t('display')}>
          <ChoiceField
            label={t('level')}
            hint={t(`levelHint.${settings.level}`)}
            options={LEVELS}
            nameOf={(level) => t(`levelName.${level}`)}
            {...bind('level')}
          />
          <ChoiceField
            label={t('cluster')}
            options={CLUSTER_IDS}
            nameOf={(id) => t(`clusterName.${id}`)}
            {...bind('clusterId')}
          />
          <ChoiceField
            label={t('lighting')}
            options={LIGHTINGS}
            nameOf={(lighting) => t(`lightingName.${lighting}`)}
            {...bind('lighting')}
          />
          <ChoiceField
            label={t('frameRate')}
            hint={t('frameRateHint')}
            options={FRAME_RATES}
            nameOf={(rate) => t(`frameRateName.${rate}`)}
            {...bind('frameRate')}
          />
        </Section>
        <Section title={t('general')}>
          <ChoiceField
            label={t('language')}
            options={LANGUAGES}
            nameOf={(language) => LANGUAGE_NAMES[language]}
            {...bind('language')}
          />
          <ChoiceField
            label={t('units')}
            options={UNIT_SYSTEMS}
            nameOf={(units) => t(`unitsName.${units}`)}
            {...bind('units')}
          />
        </Section>
        <Section title="Pro">
          <Text tone="dim">{t(pro ? 'proOwned' : 'proNotOwned')}</Text>
          <Button label={t('restore')} disabled={busy} onPress={restore} />
        </Section>
      </Column>
    </Screen>
  );
}
