import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { useServices } from '@/shared/lib/state/context';
import { Button } from '../Button';
import type { ChoiceProps } from '../Choice';
import { Glyph } from '../Glyph';
import { Sheet } from '../overlay/Sheet';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { fonts, space, themedStyles } from '../theme';
import { FieldFrame } from './FieldFrame';

/** Android's picker is a native dialog. Left open, it would stay above the lock screen. */
function useBlurInBackground<Value>() {
  const { presence } = useServices();
  const pickerRef = useRef<Picker<Value>>(null);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return presence.subscribe((appState) => {
      if (appState === 'background') pickerRef.current?.blur();
    });
  }, [presence]);
  return pickerRef;
}

/** The platform's own picker, behind a box that looks like the other fields. */
export function Select<Value extends string | number>(
  props: ChoiceProps<Value> & { hint?: string },
) {
  const { label, hint, options, value, onChange } = props;
  const styles = useStyles();
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const pickerRef = useBlurInBackground<Value>();
  const close = () => setOpen(false);
  const chosen = options.find((option) => option.value === value)?.label;
  // On iOS the picker is a wheel, which needs a sheet. Elsewhere it opens its own list.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      ref={pickerRef}
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, position) => onChange(options[position]!.value)}
      onFocus={() => setOpen(true)}
      onBlur={close}
      style={!isWheel && styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} hint={hint} focused={open}>
      <Text variant="input" aria-hidden style={styles.value}>
        {chosen}
      </Text>
      <Glyph name="down" color="muted" size={18} />
      {isWheel ? (
        <Tap
          aria-label={label}
          aria-valuetext={chosen}
          onPress={() => setOpen(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        picker
      )}
      {isWheel && open && (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  value: { flex: 1, paddingLeft: space.md, paddingVertical: space.xs },
  overlay: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    // TalkBack skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: { fontFamily: fonts.medium, color: colors.text },
}));
