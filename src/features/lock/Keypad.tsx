import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Glyph } from '@/shared/ui/Glyph';
import { Inline, Stack } from '@/shared/ui/layout';
import { Tap } from '@/shared/ui/Tap';
import { Text } from '@/shared/ui/Text';
import { radius, space, themedStyles } from '@/shared/ui/theme';
import { PASSCODE_LENGTH } from './passcode';

interface KeypadProps {
  instruction: string;
  problem?: string;
  disabled?: boolean;
  onComplete: (passcode: string) => unknown;
  onBiometrics?: () => unknown;
}

/** The app's own keys, so that no third-party keyboard ever sees the passcode. */
export function Keypad({ instruction, problem, disabled, onComplete, onBiometrics }: KeypadProps) {
  const styles = useStyles();
  const { t } = useWording();
  const size = { height: useWindowDimensions().height < 640 ? 48 : 60 };
  const digits = useRef('');
  const [count, setCount] = useState(0);

  const enter = async (change: (entered: string) => string) => {
    if (digits.current.length === PASSCODE_LENGTH) return;
    digits.current = change(digits.current);
    setCount(digits.current.length);
    if (digits.current.length < PASSCODE_LENGTH) return;
    try {
      await onComplete(digits.current);
    } finally {
      digits.current = '';
      setCount(0);
    }
  };

  const digitKey = (digit: string) => (
    <Tap
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => enter((entered) => entered + digit)}
      style={[styles.key, styles.digit, size]}
    >
      <Text variant="headline" color="primary" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Tap>
  );

  return (
    <Stack style={styles.pad}>
      <Text
        variant="item"
        align="center"
        color={problem ? 'error' : 'muted'}
        role={problem ? 'alert' : undefined}
        aria-live="polite"
      >
        {problem ?? instruction}
      </Text>
      <Inline
        accessible
        role="img"
        aria-label={t('lock.entered', { entered: count, length: PASSCODE_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, position) => (
          <View key={position} style={[styles.dot, position < count && styles.filledDot]} />
        ))}
      </Inline>
      <View style={styles.keys}>
        {[...'123456789'].map(digitKey)}
        {onBiometrics ? (
          <Tap
            aria-label={t('lock.useBiometrics')}
            onPress={onBiometrics}
            style={[styles.key, size]}
          >
            <Glyph name="fingerprint" size={28} />
          </Tap>
        ) : (
          <View style={styles.key} />
        )}
        {digitKey('0')}
        <Tap
          aria-label={t('lock.deleteDigit')}
          onPress={() => enter((entered) => entered.slice(0, -1))}
          style={[styles.key, size]}
        >
          <Glyph name="backspace" size={26} />
        </Tap>
      </View>
    </Stack>
  );
}

const KEY_WIDTH = 84;

const useStyles = themedStyles((colors) => ({
  pad: { alignItems: 'center' },
  dots: { marginBottom: space.sm },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  keys: {
    width: 3 * KEY_WIDTH + 2 * space.sm + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  key: {
    width: KEY_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  digit: { backgroundColor: colors.tint },
}));
