import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';

type SignInPromptProps = { icon: IconName; title: string; message: string };

/** Shown to a guest in place of member-only content. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      {...props}
      action={{
        label: 'Sign in',
        variant: 'primary',
        trailingIcon: 'arrow-forward',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
