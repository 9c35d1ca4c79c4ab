import {
  Canvas,
  Circle,
  Group,
  Line,
  Path,
  RadialGradient,
  Text,
  useFont,
  vec,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useFrames } from '@/components/frames/use-frames';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { FONT_FILES } from '@/ui/fonts';
import { color } from '@/ui/tokens';

// The dial is drawn about its centre, with a radius of 100.
const START_RAD = 0.75 * Math.PI;
const SWEEP_RAD = 1.5 * Math.PI;
const TICK_RPM = 250;
const NUMERAL_SIZE = 17;
const DIGIT_WIDTH = 0.62 * NUMERAL_SIZE;

export function Tachometer({ redlineRpm, size }: { redlineRpm: number; size: number }): ReactElement {
  const font = useFont(FONT_FILES.bold, NUMERAL_SIZE);
  const fullRpm = 1000 * Math.ceil((redlineRpm + 500) / 1000);
  const angleOf = (rpm: number): number => START_RAD + SWEEP_RAD * Math.min(rpm / fullRpm, 1);
  const at = (rpm: number, radius: number): number[] => [
    radius * Math.cos(angleOf(rpm)),
    radius * Math.sin(angleOf(rpm)),
  ];
  const marks = Array.from({ length: fullRpm / TICK_RPM + 1 }, (_, i) => i * TICK_RPM);
  const thousands = marks.filter((rpm) => rpm % 1000 === 0);
  const ticks = (speeds: number[], inner: number): string =>
    speeds.map((rpm) => `M${at(rpm, inner)}L${at(rpm, 91)}`).join('');

  const needleRad = useSharedValue(START_RAD);
  const needle = useDerivedValue(() => [{ rotate: needleRad.get() }]);
  useFrames(({ snapshot }) => {
    const angle = angleOf(Math.round(snapshot[Snap.Rpm]));
    if (angle === needleRad.get()) return false;
    needleRad.set(angle);
    return true;
  });

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ scale: size / 200 }, { translateX: 100 }, { translateY: 100 }]}>
        <Circle cx={0} cy={0} r={98}>
          <RadialGradient c={vec(0, -30)} r={130} colors={[color.raised, color.ground]} />
        </Circle>
        <Circle cx={0} cy={0} r={98} style="stroke" strokeWidth={2.5} color="#5B636E" />
        <Path
          path={`M${at(redlineRpm, 87)}A87 87 0 0 1 ${at(fullRpm, 87)}`}
          style="stroke"
          strokeWidth={8}
          color={color.warning}
        />
        <Path path={ticks(marks, 85)} style="stroke" strokeWidth={1} color={color.dim} />
        <Path path={ticks(thousands, 80)} style="stroke" strokeWidth={2.4} color={color.text} />
        {font &&
          thousands.map((rpm) => {
            const text = String(rpm / 1000);
            const [x, y] = at(rpm, 66);
            return (
              <Text
                key={rpm}
                font={font}
                text={text}
                x={x - (text.length * DIGIT_WIDTH) / 2}
                y={y + 0.36 * NUMERAL_SIZE}
                color={rpm >= redlineRpm ? color.warning : color.text}
              />
            );
          })}
        <Group transform={needle}>
          <Line p1={vec(-18, 0)} p2={vec(86, 0)} strokeWidth={3} strokeCap="round" color={color.accent} />
        </Group>
        <Circle cx={0} cy={0} r={10} color={color.hairline} />
      </Group>
    </Canvas>
  );
}
