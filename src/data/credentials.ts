import { SignInCodeInputSchema, SignUpInputSchema } from '@/api/schemas.gen';

const MIN_PASSWORD_LENGTH = SignUpInputSchema.properties.password.minLength;
const MAX_PASSWORD_LENGTH = SignUpInputSchema.properties.password.maxLength;
export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;
export const SIGN_IN_CODE_LENGTH = SignInCodeInputSchema.properties.code.maxLength;

/** Catches typing mistakes only. The server decides what a valid address is. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function validateEmail(email: string): string | undefined {
  if (email.trim() === '') return 'Enter your email.';
  if (!EMAIL_PATTERN.test(email.trim())) return 'That doesn’t look like an email address.';
  return undefined;
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === '' ? 'Enter your password.' : undefined;
}

export function validateNewPassword(password: string): string | undefined {
  // A password is not trimmed, so `countCharacters` does not apply.
  const length = Array.from(password).length;
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  if (length > MAX_PASSWORD_LENGTH) return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  return undefined;
}

export function validateSignInCode(code: string): string | undefined {
  const isComplete = code.replace(/[\s-]/g, '').length === SIGN_IN_CODE_LENGTH;
  return isComplete ? undefined : `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;
}
