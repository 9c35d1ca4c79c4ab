// St Venant's nozzle law for γ = 1.33 is, within 1%, ṁ² = 2A²/(RT) · Δp · (p − 1.1 Δp), with p and T
// upstream, until it chokes at that parabola's top. The pipe's impedance Z takes its share of the
// driving pressure, Δp = drive − Z ṁ, so the flow is the root of a quadratic. Solved one after the
// other instead, valve and pipe would screech.
const BEND: f64 = 1.1;
const CHOKED_DROP: f64 = 0.5 / BEND;
const CHOKED_FLUX_SQUARED: f64 = 0.5 / BEND;

function unchokedFlow(areaM2: f64, gasRT: f64, vesselPa: f64, drivePa: f64, impedance: f64, bend: f64): f64 {
  const k: f64 = 2.0 * areaM2 * areaM2;
  const a: f64 = gasRT + k * bend * impedance * impedance;
  const halfB: f64 = k * impedance * (0.5 * vesselPa - bend * drivePa);
  const c: f64 = k * drivePa * (vesselPa - bend * drivePa);
  return (Math.sqrt(Math.abs(halfB * halfB + a * c)) - halfB) * (1.0 / a);
}

/**
 * The flow in kg/s out of a vessel through an effective area. `drivePa` is the pressure drop that
 * there would be with no flow, and `gasRT` is R times the vessel's temperature.
 */
export function outflow(areaM2: f64, gasRT: f64, vesselPa: f64, drivePa: f64, impedance: f64): f64 {
  const excessPa: f64 = drivePa - CHOKED_DROP * vesselPa;
  if (excessPa > 0.0) {
    const choked: f64 = areaM2 * vesselPa * Math.sqrt(CHOKED_FLUX_SQUARED / gasRT);
    if (excessPa > impedance * choked) return choked;
  }
  return unchokedFlow(areaM2, gasRT, vesselPa, drivePa, impedance, BEND);
}

/** The same into a vessel, where the pressure upstream is the unknown one and `gasRT` is the pipe's. */
export function inflow(areaM2: f64, gasRT: f64, vesselPa: f64, drivePa: f64, impedance: f64): f64 {
  const excessPa: f64 = drivePa - (CHOKED_DROP / (1.0 - CHOKED_DROP)) * vesselPa;
  if (excessPa > 0.0) {
    const criticalPa: f64 = vesselPa * (1.0 / (1.0 - CHOKED_DROP));
    const critical: f64 = impedance * areaM2 * criticalPa;
    if (excessPa * excessPa * gasRT > CHOKED_FLUX_SQUARED * critical * critical) {
      const conductance: f64 = areaM2 * Math.sqrt(CHOKED_FLUX_SQUARED / gasRT);
      return (conductance * (vesselPa + drivePa)) / (1.0 + conductance * impedance);
    }
  }
  return unchokedFlow(areaM2, gasRT, vesselPa, drivePa, impedance, BEND - 1.0);
}
