import { router } from 'expo-router';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { RoundButton } from './Button';
import { Inline, Stack, useNarrowerThan } from './layout';
import { Text } from './Text';
import { common, space, TAP_SIZE, themedStyles } from './theme';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

interface PageProps {
  title: string;
  /** A tab has its title on the left; the others centre it beside a way out. */
  kind?: 'tab' | 'pushed' | 'modal';
  action?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Off for content that brings its own list. */
  scrolls?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

function TitleBar({ title, kind, action }: Pick<PageProps, 'title' | 'kind' | 'action'>) {
  const styles = useStyles();
  const { t } = useWording();
  const isTab = kind === 'tab';
  const maxLargeTitleLength = useNarrowerThan(360) ? 16 : 22;
  return (
    <Inline gap="sm" style={[common.column, styles.bar]}>
      {!isTab && (
        <RoundButton
          icon={kind === 'modal' ? 'close' : 'back'}
          label={t(kind === 'modal' ? 'common.close' : 'common.back')}
          onPress={goBack}
        />
      )}
      <Text
        role="heading"
        variant={isTab ? 'headline' : title.length > maxLargeTitleLength ? 'strong' : 'title'}
        align={isTab ? 'left' : 'center'}
        maxFontSizeMultiplier={1.3}
        style={common.fill}
      >
        {title}
      </Text>
      {action ?? <View style={styles.noAction} />}
    </Inline>
  );
}

/** Padding for a page's scrolling content, clear of the home bar. */
export function useContentPadding(reachesBottom = true) {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl + (reachesBottom ? bottom : 0),
  };
}

export function Page(props: PageProps) {
  const { title, kind = 'pushed', action, footer, scrolls = true, scrollRef, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = useContentPadding(kind !== 'tab' && !footer);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <TitleBar title={title} kind={kind} action={action} />
      {scrolls ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          // Leaves room for the field's error as well.
          bottomOffset={footerHeight + 2 * space.xl}
          keyboardShouldPersistTaps="handled"
        >
          <Stack style={[common.column, padding]}>{children}</Stack>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[common.column, common.fill]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <Stack
              gap="sm"
              style={[common.column, styles.footerContent]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Stack>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  noAction: { width: TAP_SIZE, height: TAP_SIZE },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
