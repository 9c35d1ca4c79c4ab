import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/api/storage/settings';
import { useEngine, useGearbox } from '@/components/run/use-machine';
import { gearboxTypesOf } from '@/core/catalog/cars/gearboxes';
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
import { ChoiceField, Section } from '@/ui/field';
import { Column, Screen } from '@/ui/screen';

import { changeSettings } from './change-settings';

/** Each language under its own name, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const { t: anywhere } = useTranslation();
  const settings = useSettings();
  const engine = useEngine();
  const gearbox = useGearbox();
  const gearboxes = gearboxTypesOf(engine);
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
          {gearbox && gearboxes.length > 1 && (
            <ChoiceField
              label={t('gearbox')}
              hint={`${anywhere(`engines.name.${engine.id}`)} · ${anywhere(`engines.gearbox.${gearbox}`)}`}
              options={gearboxes}
              value={gearbox}
              nameOf={(type) => anywhere(`engines.gearboxShort.${type}`)}
              onChange={(type) => changeSettings({ gearboxes: { ...settings.gearboxes, [engine.id]: type } })}
            />
          )}
          <ChoiceField
            label={t('clutchMode')}
            hint={t(`clutchModeHint.${settings.clutchMode}`)}
            options={CLUTCH_MODES}
            nameOf={(mode) => mode}
            {...bind('clutchMode')}
          />
          <ChoiceField
            label={t('driveSide')}
            options={DRIVE_SIDES}
            nameOf={(side) => t(`side.${side}`)}
            {...bind('driveSide')}
          />
          <ChoiceField
            label={t('haptics')}
            options={['on', 'off']}
            value={settings.hapticsOn ? 'on' : 'off'}
            nameOf={(state) => anywhere(`common.${state}`)}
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
      </Column>
    </Screen>
  );
}
