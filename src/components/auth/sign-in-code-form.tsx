import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormErrorBanner } from '@/components/ui/form-error-banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { SIGN_IN_CODE_LENGTH, validateSignInCode } from '@/data/credentials';
import { useCodeSignIn, useResendMagicLink } from '@/hooks/use-magic-link';
import { useStartRoute } from '@/hooks/use-start-route';
import { setFormError } from '@/lib/form-errors';

type SignInCodeFormProps = { email: string; linkCode: string };

/** A link's code waits for a tap: a stranger's link must not silently open their account. */
export function SignInCodeForm({ email, linkCode }: SignInCodeFormProps): ReactNode {
  const form = useForm({ values: { code: linkCode } });
  const signIn = useCodeSignIn();
  const resendMail = useResendMagicLink(email);
  const startRoute = useStartRoute();

  useFocusEffect(() => {
    if (signIn.isSuccess) router.dismissTo(startRoute);
  });

  const submitForm = form.handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    signIn.mutate(
      { email, code },
      { onError: (error) => setFormError(form, error, { invalid_code: 'code' }) },
    );
  });

  function requestNewCode(): void {
    resendMail.mutate(undefined, { onSuccess: () => form.reset({ code: '' }) });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        validate={validateSignInCode}
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <FormErrorBanner control={form.control} />
      <Button label="Continue" busy={signIn.isPending} onPress={submitForm} />
      <Button
        variant="secondary"
        label="Send a new code"
        busy={resendMail.isPending}
        onPress={requestNewCode}
      />
    </>
  );
}
