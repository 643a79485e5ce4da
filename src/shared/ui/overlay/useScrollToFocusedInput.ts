import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';
import { space } from '../theme';

/** Keeps the field's label visible above its input. */
const TOP_OFFSET = space.xxl;

/** The keyboard shrinks a sheet, which can leave the focused input outside its scroll view. */
export function useScrollToFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
