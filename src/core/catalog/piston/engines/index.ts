import type { CarEngineId } from '../../ids';
import type { CarEngineDef } from '../schema';
import { flat4 } from './flat';
import { inline3, inline4, inline5, inline6 } from './inline';
import { v10, v12, v16, v8cross, v8flat, vtwin45 } from './vee';

/**
 * Dimensions and firing orders are the real engines' (see ../reference.ts). Ports, cams, pipes and
 * friction are calibrated to those engines' curves within real ranges, and are not their makers' figures.
 */
export const CAR_ENGINES: Record<CarEngineId, CarEngineDef> = {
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
};
