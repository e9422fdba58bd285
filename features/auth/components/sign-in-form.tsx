import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useSignIn } from '@/features/auth/hooks/use-sign-in';
import { getSignInErrorMessage } from '@/features/auth/sign-in-error';
import { signInSchema } from '@/features/auth/sign-in-schema';
import { useHasNetwork } from '@/features/auth/hooks/use-has-network';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';

interface SignInFormProps {
  isSessionExpired: boolean;
  onSignedIn: () => void;
}

export function SignInForm({ isSessionExpired, onSignedIn }: SignInFormProps): ReactElement {
  const signIn = useSignIn();
  const hasNetwork = useHasNetwork();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { libraryId: '', password: '' },
  });
  const { field: libraryId, fieldState: libraryIdState } = useController({
    control,
    name: 'libraryId',
  });
  const { field: password, fieldState: passwordState } = useController({
    control,
    name: 'password',
  });

  const submitForm = handleSubmit((credentials) => {
    // The return key also submits, and the button's disabled state does not cover it.
    if (hasNetwork && !signIn.isPending) signIn.mutate(credentials, { onSuccess: onSignedIn });
  });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Sign in
      </Text>
      {isSessionExpired && signIn.isIdle && (
        <Banner icon="time" title="Your session has ended. Sign in again" />
      )}
      <TextField
        ref={libraryId.ref}
        label="Library ID"
        icon="id-card-outline"
        value={libraryId.value}
        onChangeText={libraryId.onChange}
        errorMessage={libraryIdState.error?.message}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        ref={password.ref}
        label="Password"
        icon="lock-closed-outline"
        value={password.value}
        onChangeText={password.onChange}
        errorMessage={passwordState.error?.message}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {signIn.isError && (
        <Banner tone="danger" icon="alert-circle" title={getSignInErrorMessage(signIn.error)} />
      )}
      <Button
        label="Sign in"
        caption={hasNetwork ? undefined : NEEDS_CONNECTION_MESSAGE}
        trailingIcon={hasNetwork ? 'arrow-forward' : undefined}
        isDisabled={!hasNetwork}
        isPending={signIn.isPending}
        onPress={() => void submitForm()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: spacing.lg, borderRadius: radii.hero, boxShadow: shadows.floating },
});
