import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Photo } from '@/components/ui/photo';
import { Touchable } from '@/components/ui/touchable';
import { type ColorToken, radii, spacing } from '@/constants/theme';
import type { ChatMessage } from '@/data/chat-message';
import { useTheme } from '@/hooks/use-theme';

const PHOTO_BUBBLE_WIDTH = 264;
const TAIL_RADIUS = 6;

type MessageBubbleProps = { message: ChatMessage; dogName: string; onOpenPhoto: () => void };

function getBubbleColors({ isMine, status }: ChatMessage): Record<'fill' | 'label', ColorToken> {
  if (status === 'refused') return { fill: 'dangerTint', label: 'text' };
  if (status === 'pending') return { fill: 'primaryTint', label: 'text' };
  return isMine ? { fill: 'primary', label: 'onPrimary' } : { fill: 'surface', label: 'text' };
}

export function MessageBubble({ message, dogName, onOpenPhoto }: MessageBubbleProps): ReactNode {
  const { colors } = useTheme();
  const { isMine, text, photoUrl } = message;
  const { fill, label } = getBubbleColors(message);

  return (
    <View
      style={[
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        photoUrl !== null && styles.withPhoto,
        { backgroundColor: colors[fill] },
      ]}
    >
      {photoUrl !== null && (
        <Touchable
          aria-label={isMine ? 'Open your photo' : `Open the photo from ${dogName}`}
          onPress={onOpenPhoto}
          style={styles.photoButton}
        >
          <Photo url={photoUrl} style={styles.photo} />
        </Touchable>
      )}
      {text !== null && (
        <View accessible role="group" aria-label={`${isMine ? 'You' : dogName}: ${text}`}>
          <AppText selectable color={label} style={styles.text}>
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%', borderRadius: radii.lg },
  mine: { borderBottomRightRadius: TAIL_RADIUS },
  theirs: { borderBottomLeftRadius: TAIL_RADIUS },
  withPhoto: { width: PHOTO_BUBBLE_WIDTH },
  photoButton: { padding: spacing.xs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.md },
  text: { paddingHorizontal: 14, paddingVertical: 9 },
});
