import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/shared/lib/i18n/WordingProvider';
import { Glyph } from './Glyph';
import { Card, Note, Stack, useNarrowerThan } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';
import { common, space, TAP_SIZE } from './theme';

interface DisclosureProps {
  title: string;
  /** In a card of its own, rather than as a link. */
  card?: boolean;
  startsOpen?: boolean;
  /** Opens it, so that an error is never out of sight. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  card,
  startsOpen = false,
  hasError,
  children,
}: DisclosureProps) {
  const { t } = useWording();
  const narrow = useNarrowerThan(360);
  const [open, setOpen] = useState(startsOpen);
  if (hasError && !open) setOpen(true);

  const content = (
    <>
      <Tap
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        {card && <Glyph name="sliders" />}
        <Text
          variant="item"
          color={card ? 'text' : 'secondary'}
          style={card ? common.fill : styles.link}
        >
          {title}
        </Text>
        {card && !narrow && <Note>{t('common.optional')}</Note>}
        <Glyph name={open ? 'up' : 'down'} color={card ? 'muted' : 'secondary'} size={18} />
      </Tap>
      {open && <Stack style={styles.body}>{children}</Stack>}
    </>
  );
  return card ? <Card flush>{content}</Card> : <View style={styles.inline}>{content}</View>;
}

const styles = StyleSheet.create({
  head: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: { flexShrink: 1 },
  body: { paddingTop: space.xs, paddingBottom: space.md },
  inline: { marginVertical: -space.sm },
});
