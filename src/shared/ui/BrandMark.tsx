import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { MARK } from './mark';
import { useColors } from './theme';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.centred}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.hero} />
        <G fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARK.ring} stroke={colors.onHero} />
          <Path d={MARK.tick} stroke={colors.progress} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
