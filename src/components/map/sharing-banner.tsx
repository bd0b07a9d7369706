import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { radii, spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useMe } from '@/hooks/use-me';
import { useStartWag, useWagPhase } from '@/hooks/use-wag';

const AUDIENCE_MESSAGES = {
  all: 'Anyone within 10 km can see where you are.',
  pack: 'Only your Pack can see where you are.',
};

/** Says whether the owner's own position is shared. */
export function SharingBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { visibility } = useMe();
  const phase = useWagPhase();
  const startWag = useStartWag();
  const isStopPending = useStore(useContainer().wag.savedStore, (state) => state.isStopPending);

  if (phase === 'wag') {
    return (
      <Banner
        tone="success"
        icon="paw"
        title="You’re Wagging"
        message={AUDIENCE_MESSAGES[visibility]}
        style={[styles.banner, style]}
      />
    );
  }
  return (
    <Banner
      tone="nap"
      title={phase === 'locating' ? 'Finding your location…' : 'You’re on NAP'}
      message={
        isStopPending
          ? 'Your last pin may still be visible.'
          : 'Only others are shown.\nNo one can see you.'
      }
      action={
        <Button
          compact
          label="WAG"
          aria-label="Switch to WAG"
          icon="paw"
          busy={phase === 'locating'}
          onPress={startWag}
        />
      }
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingRight: spacing.md, paddingVertical: spacing.xs + 2, borderRadius: radii.lg },
});
