import { FrameScheduler } from './scheduler';

/** The real scheduler on a display that refreshes at `displayHz`, with a little jitter. */
function display(displayHz: number) {
  let waiting: ((nowMs: number) => void)[] = [];
  let refreshes = 0;
  const state = { changing: true, drawn: 0, woken: 0 };
  const run = { snapshot: new Float64Array(8), isLoading: false, heardTimeS: () => 0, stayAwake() {} };
  const scheduler = new FrameScheduler(run, (callback) => waiting.push(callback));
  scheduler.add(() => state.changing && ++state.drawn > 0);
  function framesIn(seconds: number) {
    state.drawn = state.woken = 0;
    for (let i = 0; i < seconds * displayHz; i++) {
      const due = waiting;
      waiting = [];
      state.woken += due.length;
      const nowMs = (++refreshes * 1000) / displayHz + 0.4 * Math.sin(refreshes);
      due.forEach((callback) => callback(nowMs));
    }
    return state.drawn;
  }
  return { scheduler, state, framesIn };
}

test.each([90, 120, 144])(
  'acceptance 10: low-power mode holds a 120 Hz setting to 60 Hz on a %d Hz display',
  (displayHz) => {
    const { scheduler, framesIn } = display(displayHz);
    scheduler.configure({ setting: '120', lowPower: true });
    scheduler.setTouching('finger', true);
    framesIn(1);
    const drawn = framesIn(10);
    expect(drawn).toBeLessThanOrEqual(600);
    expect(drawn).toBeGreaterThan(590);
    expect(scheduler.measuredHz).toBeLessThanOrEqual(60);
  },
);

test.each([
  ['120', 120, 120],
  ['auto', 120, 60],
  ['60', 60, 60],
] as const)(
  'set to %s: %d Hz under a finger, %d Hz after it lifts, and 30 Hz two seconds on',
  (setting, held, lifted) => {
    const { scheduler, framesIn } = display(120);
    scheduler.configure({ setting });
    scheduler.setTouching('finger', true);
    framesIn(4);
    expect(framesIn(1)).toBe(held);
    scheduler.setTouching('finger', false);
    framesIn(0.5);
    expect(framesIn(1)).toBe(lifted);
    framesIn(1);
    expect(framesIn(1)).toBe(30);
  },
);

test('when nothing changes it stops asking the display for frames, until it is asked again', () => {
  const { scheduler, state, framesIn } = display(120);
  framesIn(1);
  state.changing = false;
  framesIn(0.1);
  framesIn(5);
  expect(state.woken).toBe(0);
  state.changing = true;
  scheduler.request();
  expect(framesIn(1)).toBe(30);
});
