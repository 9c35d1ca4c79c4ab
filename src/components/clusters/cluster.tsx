import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/api/storage/settings';
import type { Design, Part, Placement } from '@/components/cockpits/design';
import { Panel } from '@/components/cockpits/panel';
import { useInstruments } from '@/components/cockpits/use-instruments';
import { useNight } from '@/components/settings/use-night';
import type { GearboxType } from '@/core/catalog/ids';
import { CarInstruments } from '@/core/instruments/car';
import type { Settings } from '@/core/settings/settings';
import { unitSymbol } from '@/core/units';
import type { Size } from '@/ui/layout';

import { type ClusterContext, speedometer, tachometer, tripDisplay } from './analog';
import { raceDash, tft } from './digital';

const SPACE = { width: 400, height: 180 };

const CLUSTERS: Record<Settings['clusterId'], (context: ClusterContext) => Placement[]> = {
  analog: (context) => [
    [tachometer(context, true), 108, 90, 0.88],
    [speedometer(context, true), 292, 90, 0.88],
  ],
  'analog-display': (context) => [
    [tripDisplay(context), 200, 90],
    [tachometer(context, false), 82, 90, 0.8],
    [speedometer(context, false), 318, 90, 0.8],
  ],
  race: (context) => [[raceDash(context), 200, 90]],
  tft: (context) => [[tft(context), 200, 90]],
};

export function Cluster({
  redlineRpm,
  gearbox,
  size,
}: {
  redlineRpm: number;
  gearbox: GearboxType;
  size: Size;
}): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const clusterId = useSettings((settings) => settings.clusterId);
  const night = useNight();
  const car = useInstruments(
    useCallback(() => new CarInstruments(units, gearbox === 'auto8'), [units, gearbox]),
  );
  const design = useMemo((): Design => {
    const { rpm, speed } = car.gauges;
    const whole: Part = {
      ...SPACE,
      spoken: () =>
        t('stage.cluster', {
          rpm: rpm.digits,
          speed: `${speed.digits} ${unitSymbol('speedKmh', car.units)}`,
          gear: car.gear,
        }),
    };
    return {
      signature: () => car.signature(),
      arrangements: [
        { ...SPACE, parts: [...CLUSTERS[clusterId]({ car, redlineRpm, night }), [whole, 200, 90]] },
      ],
    };
  }, [car, clusterId, redlineRpm, night, t]);
  return (
    <>
      {/* The glow runs off both sides of the screen. */}
      <LinearGradient
        colors={['#0B0D1000', night ? '#FF6A1A14' : '#9DB8D014', '#0B0D1000']}
        style={{
          position: 'absolute',
          left: -size.width,
          width: 3 * size.width,
          height: size.height,
          pointerEvents: 'none',
        }}
      />
      <Panel design={design} size={size} />
    </>
  );
}
