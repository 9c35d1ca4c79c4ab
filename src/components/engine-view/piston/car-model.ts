import { Box3, type Group, Vector3 } from 'three';

import type { EngineLook } from '@/core/catalog/looks';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { RAD_PER_DEG } from '@/core/sim/math';

import type { Framing } from '../model';
import { banksOf, beside, CAM_HEIGHT, carCastings, fit } from './car-castings';
import { deckHeight } from './linkage';
import { camshaft, crankEnds, spring } from './moving-parts';
import { PistonModel, VALVE_OFFSET } from './piston-model';

const AZIMUTH_RAD = { inline: 1.05, vee: 0.85, flat: 0.6, radial: 0 };

export class CarModel extends PistonModel {
  readonly framing: Framing;
  private readonly cams: { shaft: Group; axisRad: number }[];

  constructor(engine: CarEngineDef, look: EngineLook) {
    super(engine, look);
    const { linkage } = this;
    const deck = deckHeight(linkage);
    const castings = this.assemble({
      ...carCastings(engine, linkage, look),
      brass: linkage.stations.flatMap((station) =>
        this.valvePlaces.flatMap((z) =>
          [-1, 1].map((side) => fit(spring(), station, side * VALVE_OFFSET, deck, z)),
        ),
      ),
    });
    this.assemble({ machined: [crankEnds(linkage)] }, this.crank);
    this.cams = banksOf(engine, linkage).flatMap((bank) =>
      [360 + engine.intakeCentreDeg, 360 - engine.exhaustCentreDeg].map((liftDeg, side) => {
        const shaft = this.assemble({ machined: [camshaft(bank.members, bank.span, liftDeg * RAD_PER_DEG)] });
        shaft.position.copy(beside(bank, (2 * side - 1) * VALVE_OFFSET, deck + CAM_HEIGHT)).setZ(0);
        return { shaft, axisRad: bank.axisRad };
      }),
    );

    const bounds = new Box3().setFromObject(castings);
    const { x, y, z } = bounds.getSize(new Vector3());
    const azimuthRad = engine.cylinders === 2 ? 0.55 : AZIMUTH_RAD[engine.layout];
    const polarRad = engine.layout === 'flat' ? 1.05 : 1.36;
    const [across, deep] = [
      x * Math.cos(azimuthRad) + z * Math.sin(azimuthRad),
      x * Math.sin(azimuthRad) + z * Math.cos(azimuthRad),
    ];
    this.framing = {
      centre: bounds.getCenter(new Vector3()),
      // Perspective widens the near end of a long, upright engine most.
      halfWidth: (engine.layout === 'inline' ? 0.54 : 0.48) * across,
      halfHeight: 0.55 * y + 0.36 * deep * Math.cos(polarRad),
      floorY: Math.min(bounds.min.y, -1.25),
      polarRad,
      azimuthRad,
    };
  }

  protected drive(crankRad: number): void {
    for (const { shaft, axisRad } of this.cams) shaft.rotation.z = axisRad + crankRad / 2;
  }
}
