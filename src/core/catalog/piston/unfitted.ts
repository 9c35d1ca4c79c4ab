import type { CarEngineId } from '../ids';
import type { CarEngineDef } from './schema';

export interface UnfittedEngine {
  name: string;
  nearest: CarEngineId;
  changes: Pick<CarEngineDef, 'boreMm' | 'strokeMm' | 'compressionRatio'>;
  torqueNm: number;
}

const engine = (
  name: string,
  nearest: CarEngineId,
  [boreMm, strokeMm, compressionRatio]: number[],
  torqueNm: number,
): UnfittedEngine => ({
  name,
  nearest,
  changes: { boreMm, strokeMm, compressionRatio },
  torqueNm,
});

/** Real engines that nothing was calibrated to, for testing prediction. Their figures are unconfirmed. */
export const UNFITTED_ENGINES: UnfittedEngine[] = [
  engine('Harley-Davidson Twin Cam 103', 'vtwin45', [98.4, 111.1, 9.6], 136),
  engine('Volkswagen 1.0 MPI', 'inline3', [74.5, 76.4, 10.5], 95),
  engine('Honda K20A2', 'inline4', [86, 86, 11], 193),
  engine('Mazda Skyactiv-G 2.0', 'inline4', [83.5, 91.2, 13], 205),
  engine('Toyota 2ZZ-GE', 'inline4', [82, 85, 11.5], 180),
  engine('Volvo B5244S', 'inline5', [83, 90, 10.3], 225),
  engine('BMW N52B30', 'inline6', [85, 88, 10.7], 315),
  engine('Subaru FA24D', 'flat4', [94, 86, 12.5], 250),
  engine('GM LS1', 'v8cross', [99, 92, 10.1], 475),
  engine('GM LS7', 'v8cross', [104.8, 101.6, 11], 637),
  engine('Ford Coyote 5.0', 'v8cross', [92.2, 92.7, 11], 529),
  engine('Ferrari F136 E', 'v8flat', [92, 81, 11.3], 465),
  engine('BMW S85', 'v10', [92, 75.2, 12], 520),
  engine('Audi 5.2 FSI', 'v10', [84.5, 92.8, 12.5], 530),
  engine('Ferrari F140 FC', 'v12', [94, 75.2, 13.5], 690),
];
