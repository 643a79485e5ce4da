import { type ReactNode, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { upsert, withoutId } from '@/shared/domain/lists';
import { requiredContext } from '@/shared/lib/state/context';
import { common } from '../theme';

type Layers = StoreApi<{ id: string; content: ReactNode }[]>;

const [LayersContext, useLayers] = requiredContext<Layers>('A sheet');

/** Out of reach of screen readers and the keyboard while something lies over it. */
const coveredIf = (covered: boolean) => ({ 'aria-hidden': covered, inert: covered });

/**
 * Draws sheets over its children. They are ordinary views, not native modals, which would sit
 * above the lock screen and escape the app switcher's cover.
 */
export function LayerHost({ children }: { children: ReactNode }) {
  const [store] = useState<Layers>(() => createStore(() => []));
  const layers = useStore(store);
  return (
    <LayersContext value={store}>
      <View style={common.fill} collapsable={false} {...coveredIf(layers.length > 0)}>
        {children}
      </View>
      {layers.map(({ id, content }, position) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          {...coveredIf(position < layers.length - 1)}
        >
          {content}
        </View>
      ))}
    </LayersContext>
  );
}

/** A function that shows its argument over the app, until it is called with null or unmounted. */
export function useLayer(): (content: ReactNode) => void {
  const store = useLayers();
  const id = useId();
  const [show] = useState(() => (content: ReactNode) => {
    store.setState(
      (layers) => (content ? upsert(layers, { id, content }, 'id') : withoutId(layers, id)),
      true,
    );
  });
  useLayoutEffect(() => () => show(null), [show]);
  return show;
}

/** Shows a sheet until it gives its answer. */
export function useAsk() {
  const show = useLayer();
  return (sheet: (answer: (yes: boolean) => void) => ReactNode) =>
    new Promise<boolean>((resolve) => {
      show(
        sheet((yes) => {
          show(null);
          resolve(yes);
        }),
      );
    });
}
