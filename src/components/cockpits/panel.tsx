import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Drawing } from '@/components/frames/drawing';
import { Readout } from '@/components/frames/readout';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { type Size, useLayout } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, TOUCH_TARGET } from '@/ui/tokens';

import { arrange, type Design, layersOf, type Part, type Topic } from './design';

function Enlarged({
  design,
  part,
  topic,
  onClose,
}: {
  design: Design;
  part: Part;
  topic: Topic;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const screen = useLayout();
  const width = Math.min(screen.width - 50, 480);
  const height = Math.min((width * part.height) / part.width, screen.height * 0.48);
  const layers = useMemo(() => {
    const [across, down] = [1.08 * part.width, 1.08 * part.height];
    return layersOf(
      { ...design, arrangements: [{ width: across, height: down, parts: [[part, across / 2, down / 2]] }] },
      { width, height },
    );
  }, [design, part, width, height]);
  return (
    <Sheet title={t(`cockpit.${topic}.name`)} onClose={onClose}>
      <View style={styles.enlarged}>
        <Drawing size={{ width, height }} layers={layers} />
      </View>
      <Text>{t(`cockpit.${topic}.about`)}</Text>
    </Sheet>
  );
}

/** Unseen text that a screen reader speaks. It changes once a second. */
function Spoken({ read }: { read(): string }): ReactElement {
  const said = useRef({ second: NaN, text: '' });
  return (
    <Readout
      style={styles.unseen}
      read={({ snapshot }) => {
        const second = Math.floor(snapshot[Snap.TimeS]);
        if (second !== said.current.second) said.current = { second, text: read() };
        return said.current.text;
      }}
    />
  );
}

/** Draws a design in a space, and lays a button over each of its instruments and keys. */
export function Panel({ design, size }: { design: Design; size: Size }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = size;
  const layers = useMemo(() => layersOf(design, { width, height }), [design, width, height]);
  const [topic, setTopic] = useState<Topic>();
  const placed = arrange(design, size);
  const enlarged = topic && placed.find(([part]) => part.topic === topic)?.[0];
  return (
    <View style={size}>
      <Drawing size={size} layers={layers} />
      {placed.map(([part, x, y, scale], i) => {
        if (!part.topic && !part.action && !part.spoken) return null;
        const [across, down] = [part.width, part.height].map((side) => Math.max(scale * side, TOUCH_TARGET));
        const press = part.action?.press ?? (part.topic && (() => setTopic(part.topic)));
        return (
          <Pressable
            key={i}
            testID={part.topic ?? (press ? undefined : 'cluster')}
            role={press ? 'button' : 'group'}
            onPress={press}
            style={({ pressed }) => [
              styles.spot,
              { left: x - across / 2, top: y - down / 2, width: across, height: down },
              press && pressed && styles.pressed,
            ]}
          >
            <Text style={styles.unseen}>
              {part.action?.label ?? (part.topic && t(`cockpit.${part.topic}.name`))}
            </Text>
            {part.spoken && <Spoken read={part.spoken} />}
          </Pressable>
        );
      })}
      {enlarged && (
        <Enlarged design={design} part={enlarged} topic={topic} onClose={() => setTopic(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', borderRadius: radius.m, overflow: 'hidden' },
  pressed: { backgroundColor: '#FFFFFF18' },
  unseen: { color: 'transparent', fontSize: 1, lineHeight: 1 },
  enlarged: { alignSelf: 'center', borderRadius: radius.m, overflow: 'hidden' },
});
