import type { ReactElement } from 'react';

import type { EngineDef } from '@/core/catalog/engines';

export function EngineView(_props: { engine: EngineDef }): ReactElement | null {
  return null;
}
