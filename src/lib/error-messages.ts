import { type AppErrorCode, parseError } from '@/lib/api-error';

export const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  account_suspended: 'This account is suspended.',
  already_in_pack: 'This pup is already in your Pack.',
  conflict: 'Something changed just now. Please try again.',
  conversation_read_only: 'You can’t send messages in this chat any more.',
  dog_not_found: 'This pup isn’t around any more.',
  dog_required: 'Create your dog’s profile first.',
  duplicate_request: 'You’ve already invited this pup to your Pack.',
  email_taken: 'There’s already an account with this email. Sign in instead.',
  invalid_code: 'That code is wrong, used or expired. Check it, or ask for a new one.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_image: 'We couldn’t read that photo. Please choose another.',
  invalid_input: 'That doesn’t look right. Please check it and try again.',
  invalid_token: 'You’ve been signed out. Please sign in again.',
  invalid_upload: 'The photo didn’t arrive. Please try again.',
  invite_expired: 'That invite has expired. Ask your friend for a new one.',
  invite_not_found: 'We don’t recognise that invite code.',
  invite_used: 'That invite has already been used.',
  mail_unavailable: 'We couldn’t send the email. Please try again in a moment.',
  not_found: 'That isn’t here any more.',
  not_wagging: 'You’re on NAP now. Switch to WAG to share your location again.',
  own_invite: 'That’s your own invite. Send it to a friend.',
  payload_too_large: 'That’s too big to send. Photos can be up to 10 MB.',
  reauthentication_required: 'Enter your current password, or sign in again by email.',
  request_not_found: 'That Pack request is no longer there.',
  request_not_pending: 'That Pack request has already been answered or cancelled.',
  service_unavailable: 'Wagalong is having a short nap. Please try again in a moment.',
  too_many_conversations: 'You’ve started lots of new chats today. Try again tomorrow.',
  too_many_home_area_changes: 'You’ve changed your home area a lot today. Try again tomorrow.',
  too_many_mails: 'We’ve sent several emails already. Use the newest, or try again later.',
  too_many_messages: 'That’s a lot of messages at once. We’ll send the rest in a moment.',
  too_many_notes: 'You’ve sent lots of notes in the last hour, so this one has to wait.',
  too_many_requests: 'That’s a lot at once. Please wait a little and try again.',
  too_many_sign_ins: 'Too many tries. Please wait 15 minutes and try again.',
  unknown: 'Something went wrong. Please try again.',
  unreachable: 'We couldn’t reach Wagalong. Check your connection and try again.',
  wrong_password: 'That isn’t your current password.',
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[parseError(error).code];
}
