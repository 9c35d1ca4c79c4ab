import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/api/storage/settings';
import { Cluster } from '@/components/clusters/cluster';
import { COCKPITS } from '@/components/cockpits/cockpit';
import { AircraftControls, CarControls } from '@/components/controls/controls';
import { HardwareScene } from '@/components/controls/hardware-scene';
import { Backdrop } from '@/components/engine-view/backdrop';
import { EngineView } from '@/components/engine-view/engine-view';
import { useEngine, useGearbox } from '@/components/run/use-machine';
import { SetupSheet } from '@/components/strip/setup-sheet';
import { Strip } from '@/components/strip/strip';
import { BOARD_HEIGHT } from '@/components/strip/timing-board';
import { useStrip } from '@/components/strip/use-strip';
import { hasGate } from '@/core/catalog/cars/cars';
import { useLayout, useSize } from '@/ui/layout';
import { color, space } from '@/ui/tokens';

import { DataStrip } from './data-strip';
import { ListeningChips } from './listening-chips';
import { aircraftRegions, carRegions, clearOfFoot, fromTop } from './regions';
import { SpecPlate } from './spec-plate';
import { TopBar } from './top-bar';
import { useHints } from './use-hints';

/** Whenever the driver must clutch to shift, the shifter goes under the other thumb. */
function useShifterOnLeft(): boolean {
  const gearbox = useGearbox();
  const gated = gearbox !== undefined && hasGate(gearbox.type);
  return useSettings(
    ({ driveSide, clutchMode }) =>
      driveSide === 'LHD' && !(gated && (clutchMode === 'OFF' || clutchMode === 'LAUNCH')),
  );
}

export function StageScreen(): ReactElement {
  const engine = useEngine();
  const gearbox = useGearbox();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const { isOpen, isChoosing } = useStrip();
  const [foot, onFootLayout] = useSize();
  const area = {
    width: layout.width - insets.left - insets.right,
    height: layout.height - insets.top - insets.bottom,
  };
  const [car, aircraft] = [carRegions(area, useShifterOnLeft()), aircraftRegions(area)];
  const regions = gearbox ? car : aircraft;
  const racing = isOpen && engine.kind === 'car' && gearbox !== undefined;
  const chipsInBar = layout.isLandscape || layout.isTablet;
  const Cockpit = COCKPITS[engine.id as keyof typeof COCKPITS];
  const size = { width: regions.instruments.width, height: regions.instruments.height };
  // On a phone held sideways, the timing board takes the chips' place, so that the engine stays in view.
  const boardInBar = racing && layout.isLandscape && !layout.isTablet;
  const strip = boardInBar ? fromTop(regions.engine, space.xs) : regions.engine;
  const room = racing ? fromTop(strip, strip.top + BOARD_HEIGHT) : regions.engine;
  const view = clearOfFoot(room, foot?.height ?? 0);
  useHints(engine.kind === 'car');
  return (
    <View style={styles.screen}>
      <View style={[styles.region, insets]}>
        <View style={[styles.region, regions.engine, styles.wall]}>
          <Backdrop />
        </View>
        <View testID="engine-view" style={[styles.region, view]}>
          <EngineView engine={engine} />
        </View>
        <View testID="instruments" style={[styles.region, regions.instruments]}>
          {engine.kind === 'car' && gearbox ? (
            <Cluster redlineRpm={engine.redlineRpm} gearbox={gearbox.type} size={size} />
          ) : (
            <Cockpit size={size} />
          )}
        </View>
        <View
          style={[
            styles.region,
            { ...regions.engine, left: regions.instruments.left, width: size.width },
            styles.overlay,
          ]}
        >
          <View style={styles.foot} onLayout={onFootLayout}>
            <DataStrip engine={engine} oneRow={room.height < 240} />
            {!chipsInBar && <ListeningChips />}
          </View>
        </View>
        <HardwareScene area={regions.hardware}>
          {gearbox ? (
            <CarControls gearbox={gearbox} boxes={car.controls} />
          ) : (
            <AircraftControls key={engine.id} id={engine.id} boxes={aircraft.controls} />
          )}
        </HardwareScene>
        {racing && (
          <Strip
            key={`${engine.id} ${gearbox.id}`}
            engine={engine}
            gearbox={gearbox}
            area={strip}
            button={car.controls.launch}
          />
        )}
        <TopBar>{chipsInBar && !boardInBar && <ListeningChips />}</TopBar>
        {layout.isTablet && !racing && <SpecPlate />}
      </View>
      {isChoosing && <SetupSheet />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.ground, overflow: 'hidden', userSelect: 'none' },
  region: { position: 'absolute' },
  wall: { left: 0, width: '100%' },
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  foot: { minHeight: 1, pointerEvents: 'box-none' },
});
