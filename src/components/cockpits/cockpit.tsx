import type { ReactElement } from 'react';

import type { RadialDef, TurbofanDef } from '@/core/catalog/aircraft/schema';

export function Cockpit(_props: { engine: TurbofanDef | RadialDef }): ReactElement | null {
  return null;
}
