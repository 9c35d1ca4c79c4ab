import type { CDPSession, Locator, Page } from '@playwright/test';

import type { Settings } from '@/core/settings/settings';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';

/** Every cockpit panel, as its engine and the fighter's choice of panel. */
export const PANELS = [['airliner'], ['fighter', 'analog'], ['fighter', 'glass'], ['radial9']] as const;

/** Records for a device that owns Pro. */
export const PRO = {
  entitlement: { pro: true, source: 'purchase', verifiedAt: '2027-01-01T00:00:00.000Z' },
  'stand-in-store-account': 'purchased',
};

export interface Point {
  x: number;
  y: number;
}

/** Listens in on the page from outside, so that the app carries no test hooks. */
const PROBE = `
  window.probe = { snapshot: [], snapshots: 0, commits: 0, vibrations: [], forced: {} };
  window.AudioWorkletNode = class extends AudioWorkletNode {
    constructor(context, ...rest) {
      super(context, ...rest);
      probe.context = context;
      probe.analyser = new AnalyserNode(context, { fftSize: 16384 });
      this.connect(probe.analyser);
      this.port.addEventListener('message', ({ data }) => { probe.snapshot = Object.assign(data.snapshot, probe.forced); probe.contextTimeS = data.contextTimeS; probe.snapshots++; });
    }
  };
  navigator.vibrate = (pattern) => {
    const { contextTime, performanceTime } = probe.context.getOutputTimestamp();
    const heardS = probe.snapshot[${Snap.TimeS}] + contextTime + (performance.now() - performanceTime) / 1000 - probe.contextTimeS;
    return probe.vibrations.push({ heardS, pattern }) > 0;
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true, renderers: new Map(), inject: () => 1, onCommitFiberRoot: () => probe.commits++, onCommitFiberUnmount() {},
  };
`;

/** The real app in a page, worked by real touches. */
export class App {
  /** Uncaught errors, console errors and requests to other hosts. */
  readonly problems: string[] = [];
  private readonly fingers = new Map<number, Point>();
  private session?: CDPSession;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        this.problems.push(message.text());
    });
    page.on('request', (request) => {
      if (!/^(blob:|data:|http:\/\/127\.0\.0\.1:)/.test(request.url()))
        this.problems.push(`Request to ${request.url()}`);
    });
  }

  /** Opens the app on a device that has these settings and records, and nothing else, stored. */
  async open(settings: Partial<Settings> = {}, { path = '/', records = {} as Record<string, unknown> } = {}) {
    if (!this.session) await this.page.addInitScript(PROBE);
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
    await this.page.goto('/blank');
    await this.page.evaluate(
      (stored) => {
        localStorage.clear();
        for (const [key, data] of Object.entries(stored))
          localStorage.setItem(key, JSON.stringify({ v: 1, data }));
      },
      Object.keys(settings).length > 0 ? { settings, ...records } : records,
    );
    await this.relaunch(path);
  }

  /** Opens the app again with whatever it stored. */
  async relaunch(path = '/') {
    await this.page.goto(path, { timeout: 180_000 });
    await this.page.waitForFunction('probe.snapshots > 0', null, { timeout: 60_000 });
  }

  read(field: number): Promise<number> {
    return this.page.evaluate(`probe.snapshot[${field}]`);
  }

  /** Waits until a reading meets a comparison, such as `'> 3000'`. */
  async until(field: number, comparison: string, timeoutS = 30) {
    await this.page.waitForFunction(`probe.snapshot[${field}] ${comparison}`, null, {
      timeout: timeoutS * 1000,
      polling: 10,
    });
  }

  /** Waits for simulated seconds. */
  async wait(seconds: number) {
    await this.until(Snap.TimeS, `> ${(await this.read(Snap.TimeS)) + seconds}`, 30 + 2 * seconds);
  }

  /** The level of the worklet's last third of a second, in dBFS. */
  levelDb(): Promise<number> {
    return this.page.evaluate(`{
      const samples = new Float32Array(16384);
      probe.analyser.getFloatTimeDomainData(samples);
      10 * Math.log10(samples.reduce((sum, x) => sum + x * x, 1e-20) / samples.length);
    }`);
  }

  async startEngine({ skip = false } = {}) {
    await this.tap(this.page.getByTestId('start'));
    if (skip) await this.page.getByTestId('skip').click();
    await this.until(Snap.Phase, `=== ${RunPhase.Running}`, 90);
  }

  /** Slides a lever forwards by a share of its box's height, and lets go. */
  async push(lever: string, share: number) {
    const target = this.page.getByTestId(lever);
    await this.touch(0, await this.pointOf(target));
    await this.slide(0, await this.pointOf(target, 0.5, 0.5 - share));
    await this.lift(0);
  }

  /** What the app has stored under keys that begin so. */
  stored(prefix: string): Promise<any[]> {
    return this.page.evaluate(
      (start) =>
        Object.entries(localStorage)
          .filter(([key]) => key.startsWith(start))
          .map(([, text]) => JSON.parse(text).data),
      prefix,
    );
  }

  /** A point of an element, as shares of its width and height. */
  async pointOf(target: Locator, across = 0.5, down = 0.5): Promise<Point> {
    await target.waitFor();
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + across * width, y: y + down * height };
  }

  /** Puts a finger down, or moves it if it is down already. Other fingers stay where they are. */
  async touch(finger: number, point: Point) {
    const type = this.fingers.has(finger) ? 'touchMove' : 'touchStart';
    this.fingers.set(finger, point);
    const touchPoints = [...this.fingers].map(([id, at]) => ({ id, ...at }));
    await this.session!.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async slide(finger: number, to: Point, steps = 4) {
    const from = this.fingers.get(finger)!;
    for (let step = 1; step <= steps; step++) {
      await this.touch(finger, {
        x: from.x + ((to.x - from.x) * step) / steps,
        y: from.y + ((to.y - from.y) * step) / steps,
      });
    }
  }

  async lift(finger: number) {
    const touchPoints = [{ id: finger, ...this.fingers.get(finger)! }];
    this.fingers.delete(finger);
    await this.session!.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  async cancelTouches() {
    this.fingers.clear();
    await this.session!.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  }

  /** Taps with a spare finger, whatever the others hold. */
  async tap(target: Locator) {
    await this.touch(9, await this.pointOf(target));
    await this.lift(9);
  }
}
