import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

import { connected } from '@/api/engine/host.web';

// The kernel loads beside Skia, and not after the first screen. The first engine's load reports a failure.
connected().catch(() => undefined);

// Browsers would break Korean in the middle of a word.
document.body.style.wordBreak = 'keep-all';

// Skia's modules read CanvasKit as they are imported, so it must load before any route does.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => renderRootComponent(App));
