import { Shaft } from '../shaft';

const STALL_MULTIPLICATION: f64 = 2.0;
/** The stator freewheels above this ratio of speeds. */
const COUPLING_POINT: f64 = 0.85;

/**
 * Acts for one coupling interval, and returns the torque on the pump. That goes as the square of its
 * speed, by `nmPerRadS2` at stall, and falls to nothing as the turbine catches up.
 */
export function convertTorque(pump: Shaft, turbine: Shaft, nmPerRadS2: f64): f64 {
  const pumpRadS: f64 = pump.speedRadS;
  const turbineRadS: f64 = turbine.speedRadS;
  const fasterRadS: f64 = Math.max(Math.max(Math.abs(pumpRadS), Math.abs(turbineRadS)), 1.0);
  const pumpNm: f64 =
    (nmPerRadS2 * (pumpRadS * pumpRadS * pumpRadS - turbineRadS * turbineRadS * turbineRadS)) / fasterRadS;
  const stalled: f64 =
    pumpNm > 0.0 ? Math.max(1.0 - Math.abs(turbineRadS) / (COUPLING_POINT * fasterRadS), 0.0) : 0.0;
  pump.accelerate(-pumpNm);
  turbine.accelerate(pumpNm * (1.0 + (STALL_MULTIPLICATION - 1.0) * stalled));
  return pumpNm;
}
