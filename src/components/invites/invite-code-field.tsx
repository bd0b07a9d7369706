import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@/data/invite-code';
import { useContainer } from '@/hooks/use-container';
import { useInviter } from '@/hooks/use-invites';
import { parseError } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-messages';

/** Edits the pending invite. It is no part of the sign-up form, so a bad code cannot stop that. */
export function InviteCodeField(): ReactNode {
  const { pendingInvite } = useContainer();
  const { text } = useStore(pendingInvite);
  const [isEditing, setIsEditing] = useState(false);
  const code = parseInviteCode(text);
  const { data: inviter, error } = useInviter(code, {
    enabled: code.length === INVITE_CODE_LENGTH,
  });
  const isRefused = error !== null && !parseError(error).isTransient;

  function removeInvite(): void {
    pendingInvite.setState({ text: '' });
    setIsEditing(false);
  }

  if (inviter && !isRefused) {
    return (
      <Banner
        tone="success"
        icon="paw"
        title={`${inviter.dog_name} invited you`}
        message="We’ll send them your Pack request."
        action={
          <IconButton variant="plain" icon="close" label="Remove invite" onPress={removeInvite} />
        }
        style={styles.banner}
      />
    );
  }

  if (text === '' && !isEditing) {
    return (
      <Button
        variant="link"
        icon="ticket-outline"
        label="I have an invite code"
        onPress={() => setIsEditing(true)}
        style={styles.link}
      />
    );
  }

  return (
    <TextField
      label="Invite code (optional)"
      icon="ticket-outline"
      hint={`${INVITE_CODE_LENGTH} letters and numbers, from your friend’s invite`}
      error={isRefused ? `${getErrorMessage(error)} You can still sign up.` : undefined}
      autoFocus={isEditing}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      value={text}
      onFocus={() => setIsEditing(true)}
      onChangeText={(newText) => pendingInvite.setState({ text: newText })}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: spacing.xs },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
