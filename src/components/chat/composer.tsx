import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatFooter } from '@/components/chat/chat-footer';
import { ComposerInput } from '@/components/chat/composer-input';
import { QuickMessages } from '@/components/chat/quick-messages';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { radii, spacing } from '@/constants/theme';
import { type ChatDog, MAX_MESSAGE_LENGTH } from '@/data/chat-message';
import { countCharacters } from '@/data/text';
import { useContainer } from '@/hooks/use-container';
import { useDraft } from '@/hooks/use-draft';
import { usePickPhoto } from '@/hooks/use-pick-photo';
import type { LocalPhoto, PhotoSource } from '@/lib/services';
import type { MessageDraft } from '@/store/message-drafts';

const EMPTY_DRAFT: MessageDraft = { text: '', photo: null };
const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

type ComposerProps = { receiver: ChatDog; onSend: () => void };

export function Composer({ receiver, onSend }: ComposerProps): ReactNode {
  const { messageDrafts, messageOutbox, services } = useContainer();
  const { draft, updateDraft, clearDraft } = useDraft(messageDrafts, receiver.id, EMPTY_DRAFT);
  const pickPhoto = usePickPhoto();
  const [hasSent, setHasSent] = useState(false);
  const characterCount = countCharacters(draft.text);
  const isEmpty = characterCount === 0 && draft.photo === null;
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function enqueueMessage(text: string): void {
    onSend();
    void messageOutbox.enqueueEntry({ receiver, text: text.trim() || null }, draft.photo);
    clearDraft();
    setHasSent(true);
  }

  function replacePhoto(photo: LocalPhoto | null): void {
    if (draft.photo) void services.photos.deletePhoto(draft.photo);
    updateDraft({ photo });
  }

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) replacePhoto(photo);
  }

  return (
    <>
      {isEmpty && !hasSent && <QuickMessages onSelect={enqueueMessage} />}
      <ChatFooter>
        {draft.photo && (
          <View style={styles.attachment}>
            <Photo url={draft.photo.uri} label="Attached photo" style={styles.thumbnail} />
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              Add a caption if you like.
            </AppText>
            <IconButton icon="close" label="Remove photo" onPress={() => replacePhoto(null)} />
          </View>
        )}
        {characterCount >= COUNTER_THRESHOLD && (
          <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} align="right">
            {isTooLong && 'Too long to send · '}
            {`${characterCount} / ${MAX_MESSAGE_LENGTH}`}
          </AppText>
        )}
        <View style={styles.controls}>
          <IconButton
            variant="tinted"
            icon="image-outline"
            label="Choose a photo"
            onPress={() => attachPhoto('gallery')}
          />
          <ComposerInput
            label={`Message ${receiver.name}`}
            text={draft.text}
            isInvalid={isTooLong}
            onChangeText={(text) => updateDraft({ text })}
          >
            {isEmpty && (
              <IconButton
                variant="plain"
                icon="camera-outline"
                label="Take a photo"
                onPress={() => attachPhoto('camera')}
              />
            )}
          </ComposerInput>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            disabled={isEmpty || isTooLong}
            onPress={() => enqueueMessage(draft.text)}
          />
        </View>
      </ChatFooter>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 80, height: 60, borderRadius: radii.sm },
  hint: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
