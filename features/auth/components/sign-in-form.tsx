import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useHasNetwork } from '@/features/auth/hooks/use-has-network';
import { useSignIn } from '@/features/auth/hooks/use-sign-in';
import { getSignInErrorMessage } from '@/features/auth/sign-in-error';
import { signInSchema } from '@/features/auth/sign-in-schema';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';

import { CredentialField } from './credential-field';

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
        <Banner icon="time" title="Your session has ended" message="Sign in again to continue." />
      )}
      <CredentialField
        control={control}
        name="libraryId"
        label="Library ID"
        icon="id-card-outline"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        autoComplete="current-password"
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
      {signIn.isError && hasNetwork && (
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
