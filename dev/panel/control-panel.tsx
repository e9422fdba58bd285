import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { radii } from '@/constants/layout';
import type { DevControls } from '@/dev/dev-controls';
import { useTheme } from '@/hooks/use-theme';
import { RuntimeProvider } from '@/providers/runtime-provider';
import { ThemeProvider } from '@/providers/theme-provider';

import { PanelContent } from './panel-content';
import { useNoticeToasts } from './use-notice-toasts';

/** Narrower than the screen gutter, so that it covers no control. */
const HANDLE_WIDTH = 16;

interface ControlPanelProps {
  controls: DevControls;
}

function CollapsiblePanel({ controls }: ControlPanelProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isForeground = useStore(controls.services.lifecycle.store);
  const closePanel = (): void => setIsOpen(false);
  useNoticeToasts(controls.services.notifier);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: isForeground ? colors.neutral : colors.warning }]}
      >
        <Icon name={isForeground ? 'construct' : 'moon'} size={11} color={colors.surface} />
      </Pressable>
      <Sheet isVisible={isOpen} onClose={closePanel} title="Dev panel">
        <PanelContent controls={controls} onClose={closePanel} />
      </Sheet>
    </>
  );
}

/** A sibling of `<App>`, so it has providers of its own. */
export function ControlPanel({ controls }: ControlPanelProps): ReactElement {
  const appearance = useStore(controls.runtime.settingsStore, (settings) => settings.appearance);

  return (
    <View style={styles.overlay}>
      <SafeAreaProvider style={styles.overlay}>
        <RuntimeProvider runtime={controls.runtime}>
          <ThemeProvider appearance={appearance}>
            <CollapsiblePanel controls={controls} />
          </ThemeProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  handle: {
    position: 'absolute',
    top: '58%',
    right: 0,
    width: HANDLE_WIDTH,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    opacity: 0.75,
  },
});
