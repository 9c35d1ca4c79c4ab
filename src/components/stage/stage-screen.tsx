import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cluster } from '@/components/clusters/cluster';
import { StartButton } from '@/components/controls/start-button';
import { ThrottlePedal } from '@/components/controls/throttle-pedal';
import { EngineView } from '@/components/engine-view/engine-view';
import { useEngine } from '@/components/run/use-machine';
import { useLayout } from '@/ui/layout';
import { color, TOUCH_TARGET } from '@/ui/tokens';

import { ListeningChips } from './listening-chips';
import { stageRegions } from './regions';
import { TopBar } from './top-bar';

export function StageScreen(): ReactElement {
  const engine = useEngine();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const area = {
    width: layout.width - insets.left - insets.right,
    height: layout.height - insets.top - insets.bottom,
  };
  const regions = stageRegions(area);
  const chipsInBar = layout.isLandscape || layout.isTablet;
  return (
    <View style={styles.screen}>
      <View style={[styles.region, insets]}>
        <View testID="engine-view" style={[styles.region, regions.engine]}>
          <EngineView engine={engine} />
        </View>
        <View testID="instruments" style={[styles.region, regions.instruments]}>
          <Cluster engine={engine} />
        </View>
        <View style={[styles.region, styles.pod, regions.leftPod]}>
          <StartButton />
        </View>
        <View style={[styles.region, styles.pod, regions.rightPod]}>
          <ThrottlePedal />
        </View>
        <TopBar>{chipsInBar && <ListeningChips />}</TopBar>
        {!chipsInBar && (
          <View style={[styles.chips, { top: regions.instruments.top - TOUCH_TARGET }]}>
            <ListeningChips />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.ground, userSelect: 'none' },
  region: { position: 'absolute' },
  pod: { alignItems: 'center', justifyContent: 'center' },
  chips: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
