import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { deckHeight, linkageOf } from '@/components/engine-view/piston/linkage';
import { JET_SHAPES } from '@/components/engine-view/jet/shapes';
import type { Profile } from '@/components/engine-view/solids';
import type { TurbofanDef } from '@/core/catalog/aircraft/schema';
import type { EngineDef, PistonEngineDef } from '@/core/catalog/engines';
import { ALLOY_COLORS, COVER_COLORS, type EngineLook } from '@/core/catalog/looks';
import { RAD_PER_DEG } from '@/core/sim/math';
import { color } from '@/ui/tokens';

const METAL = '#8A929D';
const DARK = '#3C434D';

/** The cylinders seen from the front, each row further back drawn up and to the right. */
function Cylinders({ engine, look }: { engine: PistonEngineDef; look: EngineLook }): ReactElement {
  const linkage = linkageOf(engine);
  const deck = deckHeight(linkage);
  const radial = engine.layout === 'radial';
  const depth = engine.layout === 'inline' ? 0.95 : engine.layout === 'flat' ? 0.4 : 0.5;
  const lift = radial ? 0 : engine.layout === 'flat' ? 0.3 : 1.5;
  return (
    <G transform={`translate(0 ${lift}) scale(${radial ? 0.72 : 1})`} stroke={color.panel} strokeWidth={0.07}>
      {[...linkage.stations]
        .sort((a, b) => a.z - b.z)
        .map(({ axisRad, z, outward }, i) => (
          <G
            key={i}
            transform={`translate(${-depth * z} ${engine.layout === 'flat' ? 0.55 * z : 0.12 * z}) rotate(${-axisRad / RAD_PER_DEG})`}
          >
            <Path
              d={`M${0.5 * outward} ${-deck}q${0.6 * outward} 0 ${0.55 * outward} 1.1`}
              fill="none"
              stroke={ALLOY_COLORS[look.headerAlloy]}
              strokeWidth={0.22}
            />
            <Rect x={-0.55} y={-deck} width={1.1} height={deck - 0.5} rx={0.1} fill={METAL} />
            <Path d={[0.3, 0.55, 0.8, 1.05].map((y) => `M-.55 ${y - deck}h1.1`).join('')} />
            <Rect
              x={-0.65}
              y={-deck - 0.65}
              width={1.3}
              height={0.7}
              rx={0.22}
              fill={COVER_COLORS[look.coverColor]}
              stroke={look.coverColor === 'black' ? DARK : color.panel}
            />
            <Circle r={radial ? 1.3 : 0.85} fill={DARK} />
            <Circle r={0.32} fill={METAL} />
          </G>
        ))}
    </G>
  );
}

function Section({ engine, look }: { engine: TurbofanDef; look: EngineLook }): ReactElement {
  const shape = JET_SHAPES[engine.afterburnerK > 0 ? 'mixed' : 'separate'];
  const outline = (profile: Profile): string =>
    `M${[...profile.map(([r, z]) => [-z, r]), ...profile.map(([r, z]) => [-z, -r]).reverse()].join('L')}Z`;
  const [[fanZ, , tip]] = shape.lowRows;
  return (
    <G transform="scale(2.3)" stroke={DARK} strokeWidth={0.02}>
      <Path d={outline(shape.cowl)} fill={COVER_COLORS[look.coverColor]} />
      <Path d={outline([[0.36, shape.exitZ], ...shape.tail])} fill={ALLOY_COLORS[look.headerAlloy]} />
      <Path d={outline(shape.core)} fill={DARK} />
      <Path
        d={[...shape.lowRows, ...shape.highRows].map(([z, , reach]) => `M${-z} ${-reach}V${reach}`).join('')}
        stroke="#C9CED6"
        strokeWidth={0.035}
      />
      <Ellipse cx={-fanZ} rx={0.1} ry={tip} fill="#C9CED6" />
      <Path d={outline(shape.lowShaft)} fill={METAL} />
    </G>
  );
}

/** A drawing made from the engine's own dimensions and look. */
export function EnginePicture({ engine, look }: { engine: EngineDef; look: EngineLook }): ReactElement {
  return (
    <Svg width="100%" height={96} viewBox="-5.6 -3.2 11.2 6.4" aria-hidden>
      {engine.kind === 'turbofan' ? (
        <Section engine={engine} look={look} />
      ) : (
        <Cylinders engine={engine} look={look} />
      )}
    </Svg>
  );
}
