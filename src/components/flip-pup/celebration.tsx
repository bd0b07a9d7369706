import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DogSummary } from '@/api/types.gen';
import { CelebrationArt } from '@/components/flip-pup/celebration-art';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { spacing } from '@/constants/theme';
import { getNameVariant } from '@/data/card-labels';
import { useMyDog } from '@/hooks/use-me';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';
import { openChat } from '@/lib/navigation';

type CelebrationProps = { newMember: DogSummary; onDismiss: () => void };

/** An overlay, not a Modal: it can appear while a sheet is open, and iOS presents one at a time. */
export function Celebration({ newMember, onDismiss }: CelebrationProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const myDog = useMyDog();
  const title = `${newMember.name} is in your Pack!`;

  // Android's back button closes the celebration instead of the screen.
  usePreventRemove(true, onDismiss);

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function openMemberChat() {
    onDismiss();
    openChat(newMember.id);
  }

  const buttons = (
    <>
      <Button label="Say hi" icon="chatbubble" onPress={openMemberChat} />
      <Button label="Keep flipping" variant="secondary" onPress={onDismiss} />
    </>
  );

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label="New Pack member"
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(180)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface, paddingTop: insets.top }]}
    >
      <ScrollContent footer={buttons} footerBackground="surface">
        <View style={styles.message}>
          <CelebrationArt myDog={myDog} newMember={newMember} />
          <AppText variant="overline" color="textAccent" align="center" style={styles.overline}>
            New Pack member
          </AppText>
          <AppText role="heading" variant={getNameVariant(newMember.name)} align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {`${newMember.name} added ${myDog.name} too.\nTime to plan your first play date.`}
          </AppText>
        </View>
      </ScrollContent>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  overline: { marginTop: spacing.sm },
});
