import type { CarEngineDef } from '@/core/catalog/piston/schema';

import { blockLength, BORE_PITCH, deckHeight, type Linkage, linkageOf, type Station } from '../linkage';

/** A row of cylinders, as a station at its middle. Its members run from the front. */
export interface Bank extends Station {
  span: number;
  members: Station[];
}

/** The dimensions, in bores, that the parts of a car engine are built to. */
export interface Plan extends Linkage {
  engine: CarEngineDef;
  banks: Bank[];
  deck: number;
  /** Where the bores begin, which is the crankcase's radius. */
  foot: number;
  length: number;
  /** The first cylinder of each bank is sawn across too, which shows the angle between the banks. */
  sawnAcross: boolean;
  /** Cylinders that stand alone have fins. */
  airCooled: boolean;
  /** One camshaft in the vee works two valves a cylinder. */
  pushrods: boolean;
}

export function planOf(engine: CarEngineDef): Plan {
  const linkage = linkageOf(engine);
  const banks = engine.banks.map((bank) => {
    const members = bank.map((cylinder) => linkage.stations[cylinder - 1]);
    const z = (members[0].z + members[members.length - 1].z) / 2;
    return { ...members[0], members, z, span: bank.length * BORE_PITCH };
  });
  return {
    ...linkage,
    engine,
    banks,
    deck: deckHeight(linkage),
    foot: linkage.crankRadius + 0.58,
    length: blockLength(linkage),
    sawnAcross: banks.length > 1,
    airCooled: banks.length === engine.cylinders,
    pushrods: engine.valvesPerCylinder === 2,
  };
}
