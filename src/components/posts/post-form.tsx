import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HashtagSuggestion } from '@/components/posts/hashtag-suggestion';
import { PostPhotoField } from '@/components/posts/post-photo-field';
import { Button } from '@/components/ui/button';
import { DiscardSheet } from '@/components/ui/discard-sheet';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { sizes, spacing } from '@/constants/theme';
import { buildCaption, canSuggestHashtag, MAX_CAPTION_LENGTH } from '@/data/caption';
import { validateMaxLength } from '@/data/text';
import { useContainer } from '@/hooks/use-container';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useMyDog } from '@/hooks/use-me';
import type { LocalPhoto } from '@/lib/services';

export function PostForm(): ReactNode {
  const { postOutbox, services } = useContainer();
  const dog = useMyDog();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [text, setText] = useState('');
  const [acceptsSuggestion, setAcceptsSuggestion] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isQueued = useRef(false);
  const guard = useDiscardGuard(photo !== null || text.trim() !== '');
  const captionError = validateMaxLength(text, MAX_CAPTION_LENGTH);

  useEffect(() => {
    // The outbox owns the file of a queued photo. Any other is deleted once it is replaced or left.
    return () => {
      if (photo && !isQueued.current) void services.photos.deletePhoto(photo);
    };
  }, [photo, services]);

  function publishPost(): void {
    // With the keyboard open, the photo field and its error can be scrolled out of view.
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (photo === null || captionError || isQueued.current) return;
    isQueued.current = true;
    void postOutbox.enqueueEntry({ caption: buildCaption(text, acceptsSuggestion) }, photo);
    guard.allowNavigation();
    router.dismissTo('/');
  }

  return (
    <>
      <ScrollContent footer={<Button label="Publish" icon="paw" onPress={publishPost} />}>
        <PostPhotoField
          photo={photo}
          error={isSubmitted && photo === null ? 'Take or choose a photo first.' : undefined}
          onChange={setPhoto}
        />
        <View>
          <TextField
            multiline
            label="Caption"
            placeholder={`What did ${dog.name} get up to?`}
            value={text}
            maxCharacters={MAX_CAPTION_LENGTH}
            error={captionError}
            onChangeText={setText}
          />
          <View style={styles.suggestion}>
            {canSuggestHashtag(text) && (
              <HashtagSuggestion isAccepted={acceptsSuggestion} onChange={setAcceptsSuggestion} />
            )}
          </View>
        </View>
      </ScrollContent>
      <DiscardSheet guard={guard} title="Discard this post?" />
    </>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the input stays in place when the suggestion is withdrawn.
  suggestion: { minHeight: sizes.touchTarget, marginTop: spacing.sm },
});
