import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useFrames } from '@/components/frames/use-frames';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { color } from '@/ui/tokens';

/** The studio's wall, which an afterburner lights. */
export function Backdrop(): ReactElement {
  const firelight = useSharedValue(0);
  useFrames(({ snapshot }) => {
    const level = Math.round(100 * Math.sqrt(snapshot[TurbofanSnap.AbHeat])) / 100;
    if (level === firelight.get()) return false;
    firelight.set(level);
    return true;
  });
  return (
    <>
      <LinearGradient colors={[color.ground, '#181D24', color.ground]} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[StyleSheet.absoluteFill, useAnimatedStyle(() => ({ opacity: firelight.get() }))]}
      >
        <LinearGradient colors={['#FF6A1A00', '#FF6A1A68', '#FF6A1A00']} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </>
  );
}
