import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Glyph } from '../Glyph';
import { Inline } from '../layout';
import { Text } from '../Text';
import { CARD_SHADOW, COLUMN_WIDTH, radius, space, useColors } from '../theme';

export function showToast(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5000 : 2000 });
  AccessibilityInfo.announceForAccessibility(text);
}

function Bubble({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const colors = useColors();
  const ink = type === 'error' ? 'error' : 'saving';
  if (!isVisible) return null;
  return (
    <Inline
      gap="sm"
      role="status"
      style={[
        styles.bubble,
        { backgroundColor: colors[`${ink}Surface`], borderColor: colors[ink] },
      ]}
    >
      <Glyph name={type === 'error' ? 'warning' : 'checked'} color={ink} size={18} />
      <Text variant="label" color={ink} style={styles.text}>
        {text1}
      </Text>
    </Inline>
  );
}

const config: ToastConfig = {
  success: (params) => <Bubble {...params} />,
  error: (params) => <Bubble {...params} />,
};

/** Taps pass through, so that a toast never blocks the title bar. */
export function ToastHost() {
  return (
    <View style={styles.host}>
      <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + space.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  bubble: {
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
