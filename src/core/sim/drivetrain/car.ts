import { Control } from '../blocks/controls';
import { Snap } from '../blocks/snapshot/common';
import { Context } from '../context';
import { Machine } from '../machine';
import { PistonEngine } from '../piston/engine';
import { Load, Shaft } from '../shaft';

class Neutral extends Load {
  couple(shaft: Shaft): void {
    shaft.loadTorqueNm = 0.0;
  }
}

export class Car extends Machine {
  private readonly context: Context;
  private readonly engine: PistonEngine;
  private readonly load: Load = new Neutral();

  constructor(context: Context) {
    super();
    this.context = context;
    this.engine = new PistonEngine(context);
  }

  tick(): void {
    const engine: PistonEngine = this.engine;
    if (this.context.controls.presses(Control.StartPresses) % 2 === 1) {
      if (engine.isOn()) engine.stop();
      else engine.start();
    }
    engine.inputs.throttle = this.context.controls.travel(Control.Throttle);
    engine.tick(this.load);
  }

  publish(snapshot: Float64Array): void {
    this.engine.publish(snapshot);
    snapshot[Snap.Throttle] = this.engine.inputs.throttle;
  }

  sleep(seconds: f64): void {
    this.engine.sleep(seconds);
  }

  isAtRest(): boolean {
    return this.engine.isAtRest();
  }

  isStarting(): boolean {
    return false;
  }
}
