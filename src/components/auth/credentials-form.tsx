import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { SignInInput } from '@/api/types.gen';
import { OrDivider } from '@/components/auth/or-divider';
import { Button } from '@/components/ui/button';
import { FormErrorBanner } from '@/components/ui/form-error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/constants/theme';
import {
  NEW_PASSWORD_HINT,
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from '@/data/credentials';
import { type PasswordAuthMode, usePasswordAuth } from '@/hooks/use-auth';
import { useSendMagicLink } from '@/hooks/use-magic-link';
import { setFormError } from '@/lib/form-errors';

type CredentialsFormProps = {
  mode: PasswordAuthMode;
  /** Shown between the password and the submit button. */
  children?: ReactNode;
};

export function CredentialsForm({ mode, children }: CredentialsFormProps): ReactNode {
  const form = useForm<SignInInput>({ defaultValues: { email: '', password: '' } });
  const authenticate = usePasswordAuth(mode);
  const signInMail = useSendMagicLink('sign-in');
  const recoveryMail = useSendMagicLink('new-password');
  const isSignUp = mode === 'sign-up';

  const submitForm = form.handleSubmit((credentials) => {
    if (authenticate.isPending) return;
    authenticate.mutate(credentials, {
      onError: (error) =>
        setFormError(form, error, { email_taken: 'email', invalid_credentials: 'password' }),
    });
  });

  async function submitEmail(sendMail: (email: string) => void): Promise<void> {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true }))
      sendMail(form.getValues('email').trim());
  }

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
        hint={isSignUp ? NEW_PASSWORD_HINT : undefined}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {!isSignUp && (
        <Button
          compact
          variant="link"
          label="Forgot password?"
          busy={recoveryMail.isPending}
          onPress={() => submitEmail(recoveryMail.mutate)}
          style={styles.recoveryLink}
        />
      )}
      {children}
      <FormErrorBanner control={form.control} />
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        busy={authenticate.isPending}
        onPress={submitForm}
      />
      <OrDivider />
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label="Email me a magic link"
        busy={signInMail.isPending}
        onPress={() => submitEmail(signInMail.mutate)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recoveryLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
