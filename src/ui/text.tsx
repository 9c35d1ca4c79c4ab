import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { color, type Tone } from './tokens';

const variants = StyleSheet.create({
  title: { fontFamily: 'PretendardSemiBold', fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: 'PretendardSemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Pretendard', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'PretendardSemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Pretendard', fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: 'PretendardSemiBold', fontSize: 11, lineHeight: 14, letterSpacing: 0.8 },
  board: { fontFamily: 'DSEG7', fontSize: 24, lineHeight: 30 },
});

export interface TextLook {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function textStyle({ variant = 'body', tone = 'text' }: TextLook): TextStyle {
  return { ...variants[variant], color: color[tone], fontVariant: ['tabular-nums'] };
}

export function Text({ variant, tone, style, ...props }: TextProps & TextLook): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.4}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[textStyle({ variant, tone }), style]}
    />
  );
}
