import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/api/storage/settings';
import { FRAME_RATES, LANGUAGES, type Settings, UNIT_SYSTEMS } from '@/core/settings/settings';
import { ChoiceField, Section } from '@/ui/field';
import { Column, Screen } from '@/ui/screen';

import { changeSettings } from './change-settings';

/** Each language under its own name, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const settings = useSettings();
  const bind = <Key extends keyof Settings>(
    key: Key,
  ): { value: Settings[Key]; onChange(value: Settings[Key]): void } => ({
    value: settings[key],
    onChange: (value) => changeSettings({ [key]: value }),
  });
  return (
    <Screen title={t('title')}>
      <Column>
        <Section title={t('general')}>
          {' '}
          <ChoiceField
            label={t('frameRate')}
            hint={t('frameRateHint')}
            options={FRAME_RATES}
            nameOf={(rate) => t(`frameRateName.${rate}`)}
            {...bind('frameRate')}
          />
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
