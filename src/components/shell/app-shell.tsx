import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLowPowerMode } from '@/api/device/power';
import { frames } from '@/components/frames/use-frames';
import { ProSheet } from '@/components/pro/pro-sheet';
import { NoSoundSheet } from '@/components/run/no-sound-sheet';
import { RunKeeper } from '@/components/run/run-keeper';
import { TEXT_FONTS } from '@/ui/fonts';
import { Toasts } from '@/ui/toast';
import { color } from '@/ui/tokens';

import { TouchWatcher } from './touch-watcher';
import { useStartup } from './use-startup';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground } };
const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS the stack's screen decides this, and would make it dark whenever the system is in light mode.
  statusBarStyle: 'light',
  // From iOS 26 a swipe anywhere goes back, which would compete with the sliders and with turning the engine.
  fullScreenGestureEnabled: false,
} as const;

export function AppShell(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(TEXT_FONTS);
  const lowPower = useLowPowerMode();
  useEffect(() => frames.configure({ lowPower }), [lowPower]);
  const isReady = useStartup() && (fontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <TouchWatcher>
          <RunKeeper />
          <ThemeProvider value={THEME}>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </ThemeProvider>
          <ProSheet />
          <NoSoundSheet />
          <Toasts />
        </TouchWatcher>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.ground } });
