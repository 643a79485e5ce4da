import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from './Glyph';
import { Stack } from './layout';
import { Text } from './Text';
import { common, radius, space, themedStyles } from './theme';

/** The fraction of the window height in which a message is vertically centered. */
const MIN_HEIGHT_RATIO = 0.65;

interface MessageProps {
  icon: GlyphName;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state. */
export function Message({ icon, title, body, children }: MessageProps) {
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  return (
    <Stack style={[styles.message, { minHeight }]}>
      <View style={styles.emblem}>
        <Glyph name={icon} size={32} />
      </View>
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted" align="center">
        {body}
      </Text>
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

/** A screen with no title bar, and its content in the middle. */
export function BarePage({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[common.column, styles.centred]}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { justifyContent: 'center', paddingVertical: space.xl, paddingHorizontal: space.sm },
  emblem: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radius.button,
    backgroundColor: colors.tint,
  },
  actions: { marginTop: space.md },
  page: { flex: 1, backgroundColor: colors.page },
  centred: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
}));
