import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import type { LoginRequest } from '@/lib/api-types.generated';

interface CredentialFieldProps extends ComponentProps<typeof TextField> {
  control: Control<LoginRequest>;
  name: keyof LoginRequest;
}

export function CredentialField({
  control,
  name,
  ...fieldProps
}: CredentialFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
