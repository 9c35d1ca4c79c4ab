import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { liveRun } from '@/api/engine';
import { useSettings } from '@/api/storage/settings';
import { EngineView } from '@/components/engine-view/engine-view';
import { Drawing } from '@/components/frames/drawing';
import type { Frame } from '@/components/frames/scheduler';
import { useEngine } from '@/components/run/use-machine';
import { useControl, useRunSignal } from '@/components/run/use-run';
import { Control } from '@/core/sim/blocks/controls';
import { Button } from '@/ui/button';
import { useLayout, useSize } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Slider } from '@/ui/slider';
import { color, radius, space } from '@/ui/tokens';

import { BenchControls } from './bench-controls';
import { jet, stations } from './jet-views';
import { combustion, headerWaves } from './piston-views';
import { Strobe } from './strobe';

const TABS = ['combustion', 'exhaust', 'strobe'] as const;

export function FocusScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const units = useSettings((settings) => settings.units);
  const { isLandscape } = useLayout();
  const [size, onLayout] = useSize();
  const [tab, setTab] = useState<(typeof TABS)[number]>('combustion');
  const [frozen, setFrozen] = useState(false);
  const [phase, setPhase] = useState(0.02);
  const strobe = useMemo(() => new Strobe(engine), [engine]);
  const seen = useCallback(
    (frame: Frame) => (frozen ? strobe.freeze(frame, phase) : frame),
    [frozen, strobe, phase],
  );
  const layers = useMemo(() => {
    if (!size) return undefined;
    const context = { t, size, units, seen };
    if (engine.kind === 'turbofan') return (tab === 'combustion' ? stations : jet)({ ...context, engine });
    return (tab === 'combustion' ? combustion : headerWaves)({ ...context, engine });
  }, [t, engine, size, units, seen, tab]);
  useControl(Control.Traces, 1);
  useRunSignal('snapshot', (snapshot) => strobe.watch(snapshot));
  const freeze = (): void => {
    liveRun.wake();
    setFrozen(!frozen);
  };
  return (
    <Screen title={t('focus.title')}>
      <View style={[styles.body, isLandscape && styles.beside]}>
        <View style={styles.main}>
          <Segmented
            label={t('focus.title')}
            options={TABS}
            nameOf={(option) => t(`focus.tab.${option}`)}
            value={tab}
            onChange={setTab}
          />
          <View
            testID="focus-view"
            accessible
            role="img"
            aria-label={t(`focus.tab.${tab}`)}
            style={styles.view}
            onLayout={onLayout}
          >
            {tab === 'strobe' ? (
              <EngineView engine={engine} filter={seen} />
            ) : (
              size && layers && <Drawing size={size} layers={layers} />
            )}
          </View>
        </View>
        <View style={[styles.controls, isLandscape && styles.side]}>
          {(tab === 'strobe' || frozen) && (
            <View style={styles.row}>
              <Button
                role="switch"
                aria-checked={frozen}
                kind={frozen ? 'primary' : 'secondary'}
                label={t('focus.freeze')}
                onPress={freeze}
              />
              <View style={styles.main}>
                <Slider
                  label={t('focus.phase')}
                  value={phase}
                  valueText={`${Math.round(phase * (engine.kind === 'turbofan' ? 360 : 720))}°`}
                  onChange={setPhase}
                />
              </View>
            </View>
          )}
          <BenchControls engine={engine} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.m, padding: space.m, paddingTop: 0 },
  beside: { flexDirection: 'row' },
  main: { flex: 1, gap: space.s },
  view: { flex: 1, overflow: 'hidden', borderRadius: radius.l, backgroundColor: color.panel },
  controls: { gap: space.s },
  side: { width: 260, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
});
