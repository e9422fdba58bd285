import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { fixedColors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { BrandMark } from '@/features/auth/components/brand-mark';
import { SignInForm } from '@/features/auth/components/sign-in-form';
import { useSessionExpiry } from '@/features/auth/hooks/use-session-expiry';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/lib/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSessionExpired = useSessionExpiry();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [formOffset, setFormOffset] = useState(0);

  // Scroll the logo away, so that the keyboard covers neither the error nor the button.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollViewRef.current?.scrollTo({ y: formOffset - spacing.sm });
    });
    return () => subscription.remove();
  }, [formOffset]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <BrandMark />
          <View style={styles.close}>
            <IconButton
              icon="close"
              label="Close"
              variant="translucent"
              onPress={navigation.goBack}
            />
          </View>
        </View>
        <LinearGradient
          colors={[fixedColors.brand, colors.background]}
          style={styles.form}
          onLayout={({ nativeEvent }) => setFormOffset(nativeEvent.layout.y)}
        >
          <SignInForm isSessionExpired={isSessionExpired} onSignedIn={navigation.goBack} />
        </LinearGradient>
        <View
          style={[
            styles.help,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <Text variant="caption" color="secondaryText" isCentered>
            Use the ID on your library card. If you forgot your password, ask at the library desk.
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.brand },
  content: { flexGrow: 1 },
  brand: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  close: { position: 'absolute', top: spacing.sm, left: SCREEN_GUTTER },
  // Above `help`, which would otherwise cover the card's shadow.
  form: { zIndex: 1, paddingHorizontal: SCREEN_GUTTER },
  help: { flexGrow: 1, paddingHorizontal: 2 * SCREEN_GUTTER, paddingTop: spacing.xl },
});
