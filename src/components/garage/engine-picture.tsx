import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { COVER_COLORS, type EngineLook } from '@/core/catalog/looks';

import { PORTRAITS } from './portraits';

/** An engine's portrait, in the colour that its owner has painted it. */
export function EnginePicture({ look }: { look: EngineLook }): ReactElement {
  const source = PORTRAITS[look.engineId];
  return (
    <View aria-hidden style={styles.window}>
      <Image source={source} style={[styles.portrait, { left: 0 }]} />
      <Image
        source={source}
        style={[styles.portrait, { right: 0 }]}
        tintColor={COVER_COLORS[look.coverColor]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { width: '100%', aspectRatio: 4 / 3, overflow: 'hidden' },
  portrait: { position: 'absolute', width: '200%', height: '100%' },
});
