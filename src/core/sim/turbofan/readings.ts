import { AMBIENT_K, AMBIENT_PA, ZERO_CELSIUS_K } from '../atmosphere';
import { Snap } from '../blocks/snapshot/common';
import { Station, STATION_READINGS, TurbofanSnap } from '../blocks/snapshot/turbofan';
import { RAD_S_PER_RPM } from '../math';
import { Cycle } from './cycle';

function publishStation(snapshot: Float64Array, station: i32, pressurePa: f64, temperatureK: f64): void {
  snapshot[STATION_READINGS + 2 * station] = 1e-3 * pressurePa;
  snapshot[STATION_READINGS + 2 * station + 1] = temperatureK;
}

/** Writes the readings that come from the spools and the gas path alone. */
export function publishCycle(snapshot: Float64Array, cycle: Cycle, afterburnerHeat: f64): void {
  const nozzle = cycle.nozzle;
  const lowPace: f64 = cycle.low.pace();
  const highPace: f64 = cycle.high.pace();
  // A rotor's unbalance shakes its bearings as the square of its speed.
  const vibration: f64 = 0.4 * lowPace * lowPace + 0.4 * highPace * highPace + 0.5 * afterburnerHeat;
  snapshot[Snap.Rpm] = cycle.low.speedRadS / RAD_S_PER_RPM;
  snapshot[Snap.EgtC] = cycle.egtK() - ZERO_CELSIUS_K;
  snapshot[Snap.ThrustN] = cycle.thrustN();
  snapshot[Snap.Vibration] = 0.6 * vibration;
  snapshot[TurbofanSnap.VibrationUnits] = vibration;
  snapshot[TurbofanSnap.N1Pct] = 100.0 * cycle.low.share();
  snapshot[TurbofanSnap.N2Pct] = 100.0 * cycle.high.share();
  snapshot[TurbofanSnap.FanAngleRad] = cycle.low.angleRad;
  snapshot[TurbofanSnap.FanRadS] = cycle.low.speedRadS;
  snapshot[TurbofanSnap.CoreAngleRad] = cycle.high.angleRad;
  snapshot[TurbofanSnap.CoreRadS] = cycle.high.speedRadS;
  snapshot[TurbofanSnap.OverallPressureRatio] = cycle.compressorPa / AMBIENT_PA;
  snapshot[TurbofanSnap.EnginePressureRatio] = cycle.lowTurbinePa / AMBIENT_PA;
  snapshot[TurbofanSnap.NozzlePR] = nozzle.pressureRatio;
  snapshot[TurbofanSnap.FanNozzlePR] = cycle.mixed ? 0.0 : cycle.fanNozzle.pressureRatio;
  snapshot[TurbofanSnap.NozzleDiameterM] = nozzle.diameterM();
  snapshot[TurbofanSnap.JetVelocityMS] = nozzle.velocityMS;
  snapshot[TurbofanSnap.JetTemperatureK] = Math.max(nozzle.totalK, AMBIENT_K);
  snapshot[TurbofanSnap.FanJetVelocityMS] = cycle.fanNozzle.velocityMS;
  snapshot[TurbofanSnap.ShockCellM] = nozzle.shockCellM();
  publishStation(snapshot, Station.Inlet, AMBIENT_PA, AMBIENT_K);
  publishStation(snapshot, Station.FanExit, cycle.fanPa, cycle.fanK);
  publishStation(snapshot, Station.CompressorInlet, cycle.boosterPa, cycle.boosterK);
  publishStation(snapshot, Station.CompressorExit, cycle.compressorPa, cycle.compressorK);
  publishStation(snapshot, Station.BurnerExit, cycle.burnerPa, cycle.burnerK);
  publishStation(snapshot, Station.HighTurbineExit, cycle.highTurbinePa, cycle.highTurbineK);
  publishStation(snapshot, Station.LowTurbineExit, cycle.lowTurbinePa, cycle.lowTurbineK);
  publishStation(
    snapshot,
    Station.Nozzle,
    AMBIENT_PA * nozzle.pressureRatio,
    Math.max(nozzle.totalK, AMBIENT_K),
  );
}
