import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormErrorBanner } from '@/components/ui/form-error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import {
  NEW_PASSWORD_HINT,
  validateCurrentPassword,
  validateNewPassword,
} from '@/data/credentials';
import { useSetPassword } from '@/hooks/use-account';
import { parseError } from '@/lib/api-error';
import { setFormError } from '@/lib/form-errors';
import { navigateBack } from '@/lib/navigation';

type PasswordFormProps = {
  needsCurrentPassword: boolean;
  /** The mail sign-in is no longer fresh enough to replace the current password. */
  onVerificationExpired: () => void;
};

export function PasswordForm({
  needsCurrentPassword,
  onVerificationExpired,
}: PasswordFormProps): ReactNode {
  const form = useForm({ defaultValues: { current_password: '', new_password: '' } });
  const setPassword = useSetPassword();

  function handleError(error: Error): void {
    setFormError(form, error, { wrong_password: 'current_password' });
    if (parseError(error).code === 'reauthentication_required') onVerificationExpired();
  }

  const submitForm = form.handleSubmit((values) => {
    if (setPassword.isPending) return;
    setPassword.mutate(
      { ...values, current_password: values.current_password || null },
      { onSuccess: () => navigateBack(), onError: handleError },
    );
  });

  return (
    <>
      {needsCurrentPassword && (
        <FormTextField
          secureTextEntry
          control={form.control}
          name="current_password"
          validate={validateCurrentPassword}
          label="Current password"
          icon="lock-closed-outline"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <FormTextField
        secureTextEntry
        control={form.control}
        name="new_password"
        validate={validateNewPassword}
        label="New password"
        icon="key-outline"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <FormErrorBanner control={form.control} />
      <Button label="Save password" busy={setPassword.isPending} onPress={submitForm} />
    </>
  );
}
