import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/api/storage/settings';
import { changeSettings } from '@/components/settings/change-settings';
import { useNight } from '@/components/settings/use-night';
import { AirlinerInstruments } from '@/core/instruments/airliner';
import { FighterInstruments } from '@/core/instruments/fighter';
import { VintageInstruments } from '@/core/instruments/vintage';
import type { Size } from '@/ui/layout';

import { airlinerDesign } from './airliner';
import { fighterAnalogDesign } from './fighter-analog';
import { fighterGlassDesign } from './fighter-glass';
import type { Page } from './fighter-pages';
import { Panel } from './panel';
import { useInstruments } from './use-instruments';
import { vintageDesign } from './vintage';

const newAirliner = (): AirlinerInstruments => new AirlinerInstruments();
const newFighter = (): FighterInstruments => new FighterInstruments();
const newVintage = (): VintageInstruments => new VintageInstruments();

function Airliner({ size }: { size: Size }): ReactElement {
  const [panel, night] = [useInstruments(newAirliner), useNight()];
  return <Panel size={size} design={useMemo(() => airlinerDesign(panel, night), [panel, night])} />;
}

function Vintage({ size }: { size: Size }): ReactElement {
  const [panel, night] = [useInstruments(newVintage), useNight()];
  return <Panel size={size} design={useMemo(() => vintageDesign(panel, night), [panel, night])} />;
}

function Fighter({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const [panel, night] = [useInstruments(newFighter), useNight()];
  const analog = useSettings((settings) => settings.fighterPanel === 'analog');
  const [page, setPage] = useState<Page>('DATA');
  const design = useMemo(() => {
    const toggle = {
      label: t(analog ? 'cockpit.toGlass' : 'cockpit.toAnalog'),
      press: () => changeSettings({ fighterPanel: analog ? 'glass' : 'analog' }),
    };
    if (analog) return fighterAnalogDesign(panel, night, toggle);
    return fighterGlassDesign(panel, night, {
      page,
      toggle,
      choose: (next) => ({ label: t(`cockpit.page.${next}`), press: () => setPage(next) }),
    });
  }, [panel, night, analog, page, t]);
  return <Panel size={size} design={design} />;
}

export const COCKPITS = { airliner: Airliner, fighter: Fighter, radial9: Vintage };
