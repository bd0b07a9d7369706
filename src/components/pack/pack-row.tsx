import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { PackMember } from '@/api/types.gen';
import { OpenChatButton } from '@/components/chat/open-chat-button';
import { AppText } from '@/components/ui/app-text';
import { DogRow } from '@/components/ui/dog-row';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FIXED_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';
import { openDogProfile } from '@/lib/navigation';

type PackRowProps = {
  member: PackMember;
  subtitle: string | undefined;
  /** True from the start of a swipe until the row has closed. Clearing it closes the row. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onSwipeClose: () => void;
  onBlock: () => void;
};

export function PackRow({
  member,
  subtitle,
  isSwiped,
  onSwipeStart,
  onSwipeClose,
  onBlock,
}: PackRowProps): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Also closes a row that the list recycles for another member.
  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  const blockAction = (
    <View style={[styles.action, { backgroundColor: colors.danger }]}>
      {isSwiped && (
        <Touchable aria-label={`Block ${member.name}`} onPress={onBlock} style={styles.blockButton}>
          <Icon name="ban" color="textInverse" />
          <AppText
            variant="calloutStrong"
            color="textInverse"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            Block
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => blockAction}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={() => playHaptic('selection')}
      onSwipeableClose={onSwipeClose}
      childrenContainerStyle={{ backgroundColor: isSwiped ? colors.surface : colors.card }}
    >
      <DogRow
        dog={member}
        subtitle={subtitle}
        subtitleColor={member.is_wagging ? 'success' : undefined}
        isWagging={member.is_wagging}
        onPress={() => !isSwiped && openDogProfile(member.id)}
        accessibilityActions={[{ name: 'block', label: 'Block' }]}
        onAccessibilityAction={onBlock}
        trailing={<OpenChatButton dog={member} />}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 64 },
  blockButton: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
