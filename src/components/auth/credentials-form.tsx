import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { SignInInput } from '@/api/types.gen';
import { Button } from '@/components/ui/button';
import { FormErrorBanner } from '@/components/ui/form-error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/constants/theme';
import {
  MIN_PASSWORD_LENGTH,
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from '@/data/credentials';
import { type PasswordAuthMode, usePasswordAuth } from '@/hooks/use-auth';
import { setFormError } from '@/lib/form-errors';

type CredentialsFormProps = {
  mode: PasswordAuthMode;
  /** Shown between the password and the submit button. */
  children?: ReactNode;
};

export function CredentialsForm({ mode, children }: CredentialsFormProps): ReactNode {
  const form = useForm<SignInInput>({ defaultValues: { email: '', password: '' } });
  const authenticate = usePasswordAuth(mode);
  const isSignUp = mode === 'sign-up';

  const submitForm = form.handleSubmit((credentials) => {
    if (authenticate.isPending) return;
    authenticate.mutate(credentials, {
      onError: (error) =>
        setFormError(form, error, { email_taken: 'email', invalid_credentials: 'password' }),
    });
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        validate={validateEmail}
        label="Email"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        secureTextEntry
        control={form.control}
        name="password"
        validate={isSignUp ? validateNewPassword : validateCurrentPassword}
        label="Password"
        icon="lock-closed-outline"
        hint={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {children}
      <FormErrorBanner control={form.control} />
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        busy={authenticate.isPending}
        onPress={submitForm}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
});
