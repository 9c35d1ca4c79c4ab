import { RadialField } from '@/core/sim/blocks/definition/radial';
import { TurbofanField } from '@/core/sim/blocks/definition/turbofan';
import { INCH_OF_MERCURY_KPA } from '@/core/units';

import type { RadialDef, TurbofanDef } from './schema';

export function encodeRadial(engine: RadialDef, block: Float64Array): void {
  block[RadialField.PropellerDiameterM] = engine.propellerDiameterM;
  block[RadialField.PropellerBlades] = engine.propellerBlades;
  block[RadialField.ImpellerArmM] = 0.5 * engine.impellerDiameterM * engine.superchargerRatio;
  block[RadialField.ManifoldStopPa] = 1000 * INCH_OF_MERCURY_KPA * engine.manifoldStopInHg;
}

export function encodeTurbofan(engine: TurbofanDef, block: Float64Array): void {
  const fields: Record<TurbofanField, number> = {
    [TurbofanField.FanDiameterM]: engine.fanDiameterM,
    [TurbofanField.FanBlades]: engine.fanBlades,
    [TurbofanField.CoreBlades]: engine.coreBlades,
    [TurbofanField.N1Rpm]: engine.n1Rpm,
    [TurbofanField.N2Rpm]: engine.n2Rpm,
    [TurbofanField.RatedN1]: engine.ratedN1,
    [TurbofanField.RatedN2]: engine.ratedN2,
    [TurbofanField.IdleN2]: engine.idleN2,
    [TurbofanField.AirflowKgS]: engine.airflowKgS,
    [TurbofanField.BypassRatio]: engine.bypassRatio,
    [TurbofanField.FanPressureRatio]: engine.fanPressureRatio,
    [TurbofanField.BoosterPressureRatio]: engine.boosterPressureRatio,
    [TurbofanField.CompressorPressureRatio]: engine.compressorPressureRatio,
    [TurbofanField.CompressorSteepness]: engine.compressorSteepness,
    [TurbofanField.TurbineInletK]: engine.turbineInletK,
    [TurbofanField.FanEfficiency]: engine.fanEfficiency,
    [TurbofanField.CompressorEfficiency]: engine.compressorEfficiency,
    [TurbofanField.TurbineEfficiency]: engine.turbineEfficiency,
    [TurbofanField.IdleEfficiencyLoss]: engine.idleEfficiencyLoss,
    [TurbofanField.LowSpoolKgM2]: engine.lowSpoolKgM2,
    [TurbofanField.HighSpoolKgM2]: engine.highSpoolKgM2,
    [TurbofanField.StarterNm]: engine.starterNm,
    [TurbofanField.FuelOnN2]: engine.fuelOnN2,
    [TurbofanField.StarterCutOutN2]: engine.starterCutOutN2,
    [TurbofanField.AccelerationFuel]: engine.accelerationFuel,
    [TurbofanField.EgtProbeShare]: engine.egtProbeShare,
    [TurbofanField.EgtLimitC]: engine.egtLimitC,
    [TurbofanField.StartLimitC]: engine.startLimitC,
    [TurbofanField.AfterburnerK]: engine.afterburnerK,
    [TurbofanField.AfterburnerSegments]: engine.afterburnerSegments,
  };
  Object.assign(block, fields);
}
