import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import type { ChatDog } from '@/data/chat-message';
import { useIsLive } from '@/hooks/use-is-live';
import { usePack } from '@/hooks/use-pack';
import { openDogProfile } from '@/lib/navigation';

type ChatTitleProps = {
  dog: ChatDog;
  /** False once a block or a deletion has hidden the profile. */
  hasProfile: boolean;
};

export function ChatTitle({ dog, hasProfile }: ChatTitleProps): ReactNode {
  const isLive = useIsLive();
  const members = usePack().data;
  const member = members?.find(({ id }) => id === dog.id);
  const isWagging = isLive && member?.is_wagging === true;
  const packLabel = member ? 'In your Pack' : 'Not in your Pack';

  const content = (
    <>
      <Avatar dog={dog} size={sizes.touchTarget} isWagging={isWagging} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {dog.name}
        </AppText>
        {hasProfile && members && (
          <AppText
            variant={isWagging ? 'captionStrong' : 'caption'}
            color={isWagging ? 'success' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {isWagging ? 'Wagging now' : packLabel}
          </AppText>
        )}
      </View>
    </>
  );

  if (!hasProfile) return <View style={styles.title}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Opens the profile"
      onPress={() => openDogProfile(dog.id)}
      style={styles.title}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
