import { render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// Testing Library sends events only to the tree rendered last, so all phones share one root.
const mountedViews = new Set<ReactElement>();
let mountCount = 0;

/** Mounts `element` beside those already mounted, and returns queries limited to it. */
export async function mountInSharedRoot(element: ReactElement) {
  const testID = `phone-${++mountCount}`;
  const view = (
    <View key={testID} testID={testID}>
      {element}
    </View>
  );
  const renderViews = mountedViews.size === 0 ? render : screen.rerender;
  mountedViews.add(view);
  await renderViews(<>{[...mountedViews]}</>);

  return {
    queries: within(screen.getByTestId(testID)),
    async unmount() {
      mountedViews.delete(view);
      // After a test, Testing Library has already unmounted the root.
      if (!screen.isDetached) await screen.rerender(<>{[...mountedViews]}</>);
    },
  };
}

export type MountedElement = Awaited<ReturnType<typeof mountInSharedRoot>>;
