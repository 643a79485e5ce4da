import { useState } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
  View,
} from 'react-native';
import { type ColorName, typography, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], align && styles[align], { color: colors[color] }, style]}
      {...rest}
    />
  );
}

/** How wide a figure is in bold Manrope, in multiples of its size. Errs on the wide side. */
export function figureWidth(text: string): number {
  const narrow = text.replace(/[^\s.,'’]/g, '').length;
  const wide = text.replace(/[^%Mm]/g, '').length;
  return text.length * 0.65 - narrow * 0.32 + wide * 0.3;
}

/** A number that shrinks to fit its place, because a cut or wrapped one would misread. */
export function Figure({
  variant = 'strong',
  children,
  ...rest
}: Omit<TextProps, 'style'> & { children: string }) {
  const [room, setRoom] = useState(Infinity);
  const fitting = room / figureWidth(children) / PixelRatio.getFontScale();
  const shrunk = fitting < typography[variant].fontSize && { fontSize: fitting };
  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}>
      <Text variant={variant} numberOfLines={1} style={[styles.tabular, shrunk]} {...rest}>
        {children}
      </Text>
    </View>
  );
}
