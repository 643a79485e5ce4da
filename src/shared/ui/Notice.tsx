import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';
import { type ColorName, common, fonts, radius, space, TAP_SIZE, useColors } from './theme';

const TONES = {
  info: ['primary', 'tint', 'info'],
  saving: ['saving', 'savingSurface', 'checked'],
  attention: ['attention', 'attentionSurface', 'warning'],
} satisfies Record<string, [ink: ColorName, ground: ColorName, icon: GlyphName]>;

interface NoticeProps {
  tone: keyof typeof TONES;
  icon?: GlyphName;
  title?: string;
  body?: string;
  /** Either buttons under the text, or the whole notice as one. */
  actions?: Action[];
  onPress?: () => void;
}

export function Notice({ tone, icon, title, body, actions, onPress }: NoticeProps) {
  const colors = useColors();
  const [ink, ground, defaultIcon] = TONES[tone];
  const frame = [styles.notice, { backgroundColor: colors[ground] }];

  const message = (
    <View style={[styles.message, onPress && styles.centred]}>
      <Glyph name={icon ?? defaultIcon} color={ink} />
      <View style={common.fill}>
        {title && (
          <Text variant="label" color={ink} style={styles.bold}>
            {title}
          </Text>
        )}
        {body && (
          <Text variant="caption" color={ink}>
            {body}
          </Text>
        )}
      </View>
      {onPress && <Glyph name="next" color={ink} size={18} />}
    </View>
  );

  if (onPress) {
    return (
      <Tap onPress={onPress} style={frame}>
        {message}
      </Tap>
    );
  }
  return (
    <View style={frame}>
      {message}
      {actions && (
        <View style={styles.actions}>
          {actions.map((action, position) => (
            <Tap
              key={action.label}
              aria-busy={action.busy}
              onPress={() => action.busy || action.onPress()}
              style={[styles.action, position === 0 && { backgroundColor: colors[ink] }]}
            >
              {action.busy && <ActivityIndicator aria-hidden color={colors[ground]} />}
              <Text variant="label" color={position === 0 ? ground : ink} style={styles.bold}>
                {action.label}
              </Text>
            </Tap>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderRadius: radius.card,
  },
  message: { flexDirection: 'row', gap: space.md },
  centred: { alignItems: 'center' },
  bold: { flexShrink: 1, fontFamily: fonts.bold },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: space.xxl },
  action: {
    maxWidth: '100%',
    minHeight: TAP_SIZE,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.button,
  },
});
