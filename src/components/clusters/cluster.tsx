import type { ReactElement } from 'react';

import { Readout } from '@/components/frames/readout';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { Snap } from '@/core/sim/blocks/snapshot/common';

export function Cluster(_props: { engine: CarEngineDef }): ReactElement {
  return (
    <Readout read={({ snapshot }) => `${snapshot[Snap.Rpm].toFixed(0)} ${snapshot[Snap.TimeS].toFixed(1)}`} />
  );
}
