import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { crashReporter } from '@/api/crash';
import { useLowPowerMode } from '@/api/device/power';
import { loadSettings, useSettings } from '@/api/storage/settings';
import { frames } from '@/components/frames/use-frames';
import { RunKeeper } from '@/components/run/run-keeper';
import { TEXT_FONTS } from '@/ui/fonts';
import { i18n } from '@/ui/i18n';
import { Toasts } from '@/ui/toast';
import { color } from '@/ui/tokens';

import { TouchWatcher } from './touch-watcher';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground } };

function applySettings(): void {
  const { language, frameRate } = useSettings.getState();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  frames.configure({ setting: frameRate });
}

/** Whether what the user stored has been read. If it cannot be, the app opens with its defaults. */
function useStoredState(): boolean {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    void loadSettings()
      .catch(crashReporter.recordError)
      .then(applySettings)
      .then(() => setRead(true));
    return useSettings.subscribe(applySettings);
  }, []);
  return isRead;
}

export function AppShell(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(TEXT_FONTS);
  const lowPower = useLowPowerMode();
  useEffect(() => frames.configure({ lowPower }), [lowPower]);
  const isReady = useStoredState() && (fontsLoaded || fontError !== null);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <TouchWatcher>
          <RunKeeper />
          <ThemeProvider value={THEME}>
            <Stack screenOptions={{ headerShown: false }} />
          </ThemeProvider>
          <Toasts />
        </TouchWatcher>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: color.ground } });
