import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { type ColorName, radius, typography, useColors } from './theme';

const TONES = {
  neutral: ['text', 'border'],
  primary: ['onPrimary', 'primary'],
  saving: ['saving', 'savingSurface'],
  attention: ['attention', 'attentionStrong'],
} satisfies Record<string, [textColor: ColorName, backgroundColor: ColorName]>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

/** `maxFontSize` disables system font scaling, for a badge inside a fixed-width table column. */
export function Badge({ label, tone, maxFontSize }: BadgeProps & { maxFontSize?: number }) {
  const [textColor, backgroundColor] = TONES[tone];
  const isCompact = maxFontSize !== undefined;
  return (
    <View
      style={[
        styles.badge,
        isCompact && styles.compact,
        { backgroundColor: useColors()[backgroundColor] },
      ]}
    >
      <Text
        variant="badge"
        color={textColor}
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
        style={isCompact && { fontSize: Math.min(maxFontSize, typography.badge.fontSize) }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 1, borderRadius: radius.input },
  compact: { paddingHorizontal: 5 },
});
