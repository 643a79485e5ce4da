import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { RoundButton } from '../Button';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';
import { common, space, themedStyles } from '../theme';
import { useLayer } from './layers';
import { useBackButton } from './useBackButton';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface SheetProps {
  title: string;
  onClose: () => unknown;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function useRise() {
  const [offset] = useState(() => new Animated.Value(48));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

export function SheetFrame({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const rise = useRise();

  const { scrollRef, contentRef } = useScrollToFocusedInput();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.lg }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[common.column, styles.sheet, { paddingBottom: bottom }, rise]}
      >
        <Inline style={styles.head}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={common.fill}>
            {title}
          </Text>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </Inline>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          <View ref={contentRef} collapsable={false}>
            <Stack style={styles.content}>{children}</Stack>
          </View>
        </ScrollView>
        {footer && (
          <Stack gap="sm" style={[styles.content, styles.footer]}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  const show = useLayer();
  useLayoutEffect(() => show(<SheetFrame {...props} />));
  return null;
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: colors.card,
  },
  head: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  scroll: { flexGrow: 0 },
  footer: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
}));
