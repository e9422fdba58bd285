import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';
import { ToastHost } from './toast-host';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) };

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
};

function SheetPanel({
  onClose,
  title,
  subtitle,
  trailing,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="secondaryText">{subtitle}</Text>}
            </View>
            {trailing}
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/** A bottom sheet. The backdrop, a downward drag on its header and Android back all close it. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.backdrop }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => panelProps.onClose()}
          style={styles.backdrop}
        />
        <SheetPanel {...panelProps} />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flex: 1 },
  panel: { maxHeight: '88%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radii.pill },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 4 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
});
