import { Control, Listen } from './blocks/controls';
import { Def, MachineKind } from './blocks/definition/common';
import { FOCUS_SECTION, Snap } from './blocks/snapshot/common';
import { Context } from './context';
import { Car } from './drivetrain/car';
import { Machine } from './machine';
import { approach, smoothstep, toInt } from './math';
import { Radial } from './radial/radial';
import { FRAMES_PER_TICK, MAX_BLOCK_FRAMES, TICK_S } from './timing';
import { Turbofan } from './turbofan/turbofan';

/** Loading, pausing and skipping all fade over 20 ms, so that nothing clicks. */
const FADE_PER_FRAME: f64 = 1.0 / 960.0;
/** "Skip to idle" runs this many ticks in the time of one. */
const SKIP_TICKS: i32 = 16;

function buildMachine(context: Context): Machine {
  const kind: i32 = toInt(context.definition[Def.Kind]);
  if (kind === MachineKind.Radial) return new Radial(context);
  if (kind === MachineKind.Turbofan) return new Turbofan(context);
  return new Car(context);
}

/** One run of one machine. It steps in whole ticks, so its output does not depend on the block size. */
export class Kernel {
  private readonly context: Context;
  private readonly machine: Machine;
  private readonly controls: Float64Array;
  private readonly audio: Float32Array;
  private ticks: f64 = 0.0;
  /** The next frame of the present tick to hand out. */
  private frame: i32 = FRAMES_PER_TICK;
  private fade: f64 = 0.0;
  private skipping: boolean = false;
  private faulted: boolean = false;

  constructor(definition: Float64Array, controls: Float64Array, audio: Float32Array, snapshot: Float64Array) {
    const context = new Context(definition, snapshot);
    context.controls.latch(controls);
    this.context = context;
    this.controls = controls;
    this.audio = audio;
    this.machine = buildMachine(context);
    this.publish();
  }

  /** Fills the first `frames` of each audio channel, and publishes the snapshot. */
  render(frames: i32): void {
    const audio: Float32Array = this.audio;
    const left: Float64Array = this.context.field.left;
    const right: Float64Array = this.context.field.right;
    const count: i32 = frames < MAX_BLOCK_FRAMES ? frames : MAX_BLOCK_FRAMES;
    let frame: i32 = this.frame;
    for (let i: i32 = 0; i < count; i++) {
      if (frame === FRAMES_PER_TICK) {
        this.makeTickOfSound();
        frame = 0;
      }
      audio[i] = left[frame] as f32;
      audio[MAX_BLOCK_FRAMES + i] = right[frame] as f32;
      frame++;
    }
    this.frame = frame;
    this.publish();
  }

  private makeTickOfSound(): void {
    const field = this.context.field;
    const paused: boolean = this.controls[Control.Paused] > 0.5;
    if (this.faulted || (this.fade === 0.0 && paused)) {
      this.silence();
    } else if (this.fade === 0.0 && this.skipping) {
      for (let i: i32 = 0; i < SKIP_TICKS && this.skipping; i++) {
        this.tick();
        field.discard();
      }
      this.silence();
    } else {
      this.tick();
      const controls = this.context.controls;
      field.mix(controls.choice(Control.Listen, Listen.Mic), controls.isOn(Control.Meter));
      this.applyFade(paused || this.skipping ? 0.0 : 1.0);
      // Every state reaches the sound within a few ticks, and only a non-finite one fails this.
      const last: i32 = FRAMES_PER_TICK - 1;
      if (!(Math.abs(field.left[last]) + Math.abs(field.right[last]) <= 2.0)) this.fail();
    }
  }

  private tick(): void {
    const context: Context = this.context;
    const controls = context.controls;
    controls.latch(this.controls);
    const sleptS: f64 = controls.rise(Control.SleptS);
    if (sleptS > 0.0 && this.machine.isAtRest()) this.machine.sleep(sleptS);
    this.machine.tick();
    this.skipping = (this.skipping || controls.presses(Control.SkipPresses) > 0) && this.machine.isStarting();
    this.ticks += 1.0;
    context.timeS = this.ticks * TICK_S;
  }

  private applyFade(target: f64): void {
    if (this.fade === 1.0 && target === 1.0) return;
    const field = this.context.field;
    for (let i: i32 = 0; i < FRAMES_PER_TICK; i++) {
      this.fade = approach(this.fade, target, FADE_PER_FRAME);
      const gain: f64 = smoothstep(0.0, 1.0, this.fade);
      field.left[i] *= gain;
      field.right[i] *= gain;
    }
  }

  private silence(): void {
    this.context.field.left.fill(0.0);
    this.context.field.right.fill(0.0);
  }

  private fail(): void {
    this.faulted = true;
    this.silence();
  }

  private publish(): void {
    const context: Context = this.context;
    const snapshot: Float64Array = context.snapshot;
    snapshot[Snap.Length] = FOCUS_SECTION as f64;
    this.machine.publish(snapshot);
    if (!isFinite(snapshot[Snap.Rpm] + snapshot[Snap.EgtC])) this.fail();
    snapshot[Snap.Fault] = this.faulted ? 1.0 : 0.0;
    snapshot[Snap.TimeS] = context.timeS;
    snapshot[Snap.AtRest] = this.machine.isAtRest() && context.field.isSilent() ? 1.0 : 0.0;
    snapshot[Snap.SoundDbA] = context.controls.isOn(Control.Meter) ? context.field.meter.decibels() : 0.0;
    snapshot[Snap.Skipping] = this.skipping ? 1.0 : 0.0;
  }
}
