import type { EngineId } from '@/core/catalog/ids';

import airliner from '../../../assets/portraits/airliner.webp';
import fighter from '../../../assets/portraits/fighter.webp';
import flat4 from '../../../assets/portraits/flat4.webp';
import inline3 from '../../../assets/portraits/inline3.webp';
import inline4 from '../../../assets/portraits/inline4.webp';
import inline5 from '../../../assets/portraits/inline5.webp';
import inline6 from '../../../assets/portraits/inline6.webp';
import radial9 from '../../../assets/portraits/radial9.webp';
import v10 from '../../../assets/portraits/v10.webp';
import v12 from '../../../assets/portraits/v12.webp';
import v16 from '../../../assets/portraits/v16.webp';
import v8cross from '../../../assets/portraits/v8cross.webp';
import v8flat from '../../../assets/portraits/v8flat.webp';
import vtwin45 from '../../../assets/portraits/vtwin45.webp';

/** On the left of each is the engine with black paint. On the right is how much of a paint's colour shows. */
export const PORTRAITS: Record<EngineId, number> = {
  vtwin45,
  inline3,
  inline4,
  inline5,
  inline6,
  flat4,
  v8cross,
  v8flat,
  v10,
  v12,
  v16,
  airliner,
  fighter,
  radial9,
};
