import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../Text';
import { radius, space, themedStyles, useColors } from '../theme';

interface ProgressProps {
  percent: number;
  label: string;
}

const progressRole = ({ percent, label }: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  }) as const;

export function ProgressLine(props: ProgressProps) {
  const styles = useStyles();
  return (
    <View {...progressRole(props)} style={styles.track}>
      <View style={[styles.filled, { width: `${props.percent}%` }]} />
    </View>
  );
}

// Two thirds of a circle of radius 46.
const ARC = 'M 12.16 75 A 46 46 0 1 1 91.84 75';
const ARC_LENGTH = (2 / 3) * 2 * Math.PI * 46;

export function ArcGauge({ figure, ...props }: ProgressProps & { figure: string }) {
  const styles = useStyles();
  const colors = useColors();
  const arc = { d: ARC, fill: 'none', strokeWidth: 11, strokeLinecap: 'round' } as const;
  return (
    <View {...progressRole(props)} style={styles.gauge}>
      <Svg width={104} height={82}>
        <Path {...arc} stroke={colors.track} />
        {props.percent > 0 && (
          <Path
            {...arc}
            stroke={colors.progress}
            strokeDasharray={[(ARC_LENGTH * props.percent) / 100, 2 * ARC_LENGTH]}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Text
          variant={props.percent === 100 ? 'title' : 'headline'}
          color="primary"
          allowFontScaling={false}
          style={styles.figure}
        >
          {figure}
        </Text>
        <Text variant="tiny" color="muted" allowFontScaling={false}>
          {props.label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.tile, backgroundColor: colors.track },
  filled: { height: space.sm, borderRadius: radius.tile, backgroundColor: colors.progress },
  gauge: { alignSelf: 'center' },
  centre: { alignItems: 'center', paddingTop: space.xxl },
  figure: { lineHeight: 28 },
}));
