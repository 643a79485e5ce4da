import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { type ColorName, radius, useColors } from './theme';

const TONES = {
  neutral: ['text', 'border'],
  primary: ['onPrimary', 'primary'],
  saving: ['saving', 'savingSurface'],
  attention: ['attention', 'attentionStrong'],
} satisfies Record<string, [ink: ColorName, ground: ColorName]>;

export interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Badge({ label, tone }: BadgeProps) {
  const [ink, ground] = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      <Text variant="badge" color={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 7, paddingVertical: 1, borderRadius: radius.input },
});
