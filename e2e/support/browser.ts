import { execFileSync } from 'node:child_process';

/** The system's Chromium: `CHROMIUM` names it when it is not on the path as `chromium`. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // WebGL and compositing are both done in software, but off the page's thread, as a graphics card would do them.
    '--use-gl=angle',
    '--use-angle=swiftshader',
    '--enable-gpu',
    '--ignore-gpu-blocklist',
    '--enable-unsafe-swiftshader',
  ],
};

export const SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

export const APP_PORT = Number(process.env.APP_PORT ?? 8790);

export const contextOptions = {
  baseURL: `http://127.0.0.1:${APP_PORT}`,
  viewport: SIZES.phone,
  hasTouch: true,
  locale: 'en-CA',
};
