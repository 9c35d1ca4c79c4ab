import { CARS } from '@/core/catalog/cars/cars';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { DRAG_EVENTS } from '@/core/choices';
import type { Pairs } from '@/core/curves';
import { type RunClass, type Times, timesOf } from '@/core/drag/run';
import { packTrace } from '@/core/drag/trace';

import { factoryPass } from './factory-pass';
import { curvePeaks } from './piston-checks';
import { pistonDyno, torqueCurve } from './piston-dyno';
import type { RigFactory } from './rig';
import { turbofanDyno } from './turbofan-dyno';

export interface EngineFigures {
  peakPowerKw: number | null;
  peakTorqueNm: number | null;
  maxThrustKn: number | null;
  /** At full throttle, in N·m against rpm. Empty for a turbofan. */
  torque: Pairs;
  factoryPasses: (RunClass & { times: Times; trace: string })[];
}

function factoryPasses(
  createRig: RigFactory,
  engine: CarEngineDef,
  torque: Pairs,
): EngineFigures['factoryPasses'] {
  return CARS[engine.carId].gearboxes.flatMap(({ type }) =>
    DRAG_EVENTS.map((event) => {
      const pass = factoryPass(createRig, { engine, gearbox: type, event, torque });
      if (!pass) throw new Error(`${engine.id} with ${type} did not finish the ${event}`);
      return {
        engineId: engine.carId,
        gearboxId: type,
        event,
        times: timesOf(pass.run),
        trace: packTrace(pass.trace),
      };
    }),
  );
}

function measure(createRig: RigFactory, engine: EngineDef): EngineFigures {
  if (engine.kind === 'turbofan') {
    const thrustsKn = turbofanDyno(createRig, engine).points.map(({ thrustN }) => thrustN / 1000);
    return {
      peakPowerKw: null,
      peakTorqueNm: null,
      maxThrustKn: Math.max(...thrustsKn),
      torque: [],
      factoryPasses: [],
    };
  }
  const { points } = pistonDyno(createRig, engine);
  const peaks = curvePeaks(points);
  const torque = torqueCurve(points);
  return {
    peakPowerKw: peaks.power.powerKw,
    peakTorqueNm: peaks.torque.torqueNm,
    maxThrustKn: null,
    torque,
    factoryPasses: engine.kind === 'car' ? factoryPasses(createRig, engine, torque) : [],
  };
}

/** Puts every engine on the dynamometer, and sends the factory driver down the strip in every car. */
export function measureFigures(createRig: RigFactory): Record<string, EngineFigures> {
  return Object.fromEntries(Object.values(ENGINES).map((engine) => [engine.id, measure(createRig, engine)]));
}
