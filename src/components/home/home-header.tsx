import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FlipPupBanner } from '@/components/flip-pup/flip-pup-banner';
import { OutNowRow } from '@/components/map/out-now-row';
import { NewPostButton } from '@/components/posts/new-post-button';
import { NotificationOffer } from '@/components/settings/notification-offer';
import { Button } from '@/components/ui/button';
import { SectionHeading } from '@/components/ui/section-heading';
import { WagStatusCard } from '@/components/wag/wag-status-card';
import { radii, spacing } from '@/constants/theme';
import { openFlipPup } from '@/lib/navigation';

/** In a shorter window, the Flip Pup banner would push the first post out of view. */
const MIN_BANNER_WINDOW_HEIGHT = 740;

type HomeHeaderProps = {
  /** The empty feed has its own button to Flip Pup. */
  isFeedEmpty: boolean;
};

export function HomeHeader({ isFeedEmpty }: HomeHeaderProps): ReactNode {
  const { height } = useWindowDimensions();
  const isCompact = !isFeedEmpty && height < MIN_BANNER_WINDOW_HEIGHT;

  return (
    <View style={styles.header}>
      <WagStatusCard />
      <NotificationOffer />
      <OutNowRow />
      {isCompact ? (
        <View style={styles.buttons}>
          <Button compact icon="paw" label="Flip Pup" onPress={openFlipPup} style={styles.button} />
          <NewPostButton style={styles.button} />
        </View>
      ) : (
        <>
          {!isFeedEmpty && <FlipPupBanner />}
          <SectionHeading title="Latest play" action={<NewPostButton />} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, borderRadius: radii.pill },
});
