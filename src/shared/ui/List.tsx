import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Glyph, type GlyphName } from './Glyph';
import { Card, Note } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { common, space, themedStyles, useColors } from './theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with lines between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export interface ListRowProps {
  title: string;
  detail?: string;
  /** Small text at the end of the title's line. */
  aside?: string;
  icon?: GlyphName;
  value?: string;
  badge?: BadgeProps;
  danger?: boolean;
  onPress?: () => unknown;
}

function RowText({ title, detail, aside, icon, danger }: ListRowProps) {
  return (
    <>
      {icon && <Glyph name={icon} color={danger ? 'error' : 'primary'} />}
      <View style={common.fill}>
        <View style={common.spread}>
          <Text variant="item" color={danger ? 'error' : 'text'} style={common.shrink}>
            {title}
          </Text>
          {aside && <Note>{aside}</Note>}
        </View>
        {detail ? <Note>{detail}</Note> : null}
      </View>
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { value, badge, danger, onPress } = props;
  const styles = useStyles();
  const content = (
    <>
      <RowText {...props} />
      {value || badge ? (
        <View style={styles.trailing}>
          {value && (
            <Text variant="strong" align="right" style={styles.value}>
              {value}
            </Text>
          )}
          {badge && <Badge {...badge} />}
        </View>
      ) : (
        onPress && !danger && <Glyph name="next" color="muted" size={18} />
      )}
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

/** A figure with its name, and under them how it came about. */
export function FactRow({
  label,
  value,
  detail,
}: {
  label: string;
  value: string;
  detail?: string;
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <View style={common.spread}>
        <Text variant="item" style={common.shrink}>
          {label}
        </Text>
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      </View>
      {detail && <Note>{detail}</Note>}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

export function SwitchRow({ on, onChange, ...text }: SwitchRowProps) {
  const styles = useStyles();
  const colors = useColors();
  // The browser's switch has a second thumb colour, which the phones' types do not know.
  const thumb = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  return (
    <View style={styles.switchRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!on)}
        style={[styles.row, common.fill]}
      >
        <RowText {...text} />
      </Pressable>
      <Switch
        aria-label={text.title}
        value={on}
        onValueChange={(next) => void onChange(next)}
        trackColor={{ false: colors.fieldBorder, true: colors.interestFill }}
        ios_backgroundColor={colors.fieldBorder}
        {...thumb}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  row: {
    minHeight: 50,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  fact: { paddingVertical: space.md },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  trailing: { maxWidth: '60%', alignItems: 'flex-end', gap: 2 },
  value: { fontVariant: ['tabular-nums'] },
}));
