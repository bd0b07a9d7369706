import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Mascot, type MascotPose } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { WagWarnings } from '@/components/wag/wag-warnings';
import { spacing } from '@/constants/theme';
import { formatRemainingTime } from '@/data/active-wag';
import { useContainer } from '@/hooks/use-container';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useActiveWag, useWagPhase, useWagSheet, type WagPhase } from '@/hooks/use-wag';

const NO_BREAK_SPACE = '\u00a0';
const AUDIENCE_LABELS = { pack: 'Visible to your Pack', all: 'Visible to everyone nearby' };

export function WagStatusCard(): ReactNode {
  const { dog, visibility } = useMe();
  const phase = useWagPhase();
  const activeWag = useActiveWag();
  const hasStopFailed = useStore(useContainer().wag.liveStore, (state) => state.hasStopFailed);
  const now = useNow();
  const durationSheet = useWagSheet('duration');
  const noteSheet = useWagSheet('note');

  const remainingTime = formatRemainingTime(activeWag?.endsAt ?? null, now);
  const summaries: Record<WagPhase, { pose: MascotPose; title: string; detail: string }> = {
    nap: {
      pose: 'nap',
      title: `${dog.name} is napping`,
      detail: hasStopFailed ? 'Tracking has stopped' : 'Your location is not being shared',
    },
    locating: {
      pose: 'search',
      title: 'Finding your location…',
      detail: 'Tap the switch again to cancel',
    },
    wag: {
      pose: 'wag',
      title: `${dog.name} is Wagging`,
      detail: `${AUDIENCE_LABELS[visibility]} · ${remainingTime.replaceAll(' ', NO_BREAK_SPACE)}`,
    },
  };
  const { pose, title, detail } = summaries[phase];

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.summary}>
        <Mascot pose={pose} size={76} />
        <View style={styles.text}>
          <AppText variant="heading" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          {activeWag?.note ? (
            <AppText variant="captionStrong" color="success">{`“${activeWag.note}”`}</AppText>
          ) : null}
        </View>
      </View>
      {activeWag && (
        <View style={styles.actions}>
          <Chip
            label="Change timer"
            icon="timer-outline"
            onPress={durationSheet.openSheet}
            style={styles.action}
          />
          <Chip
            label={activeWag.note ? 'Edit note' : 'Add a note'}
            icon="create-outline"
            onPress={noteSheet.openSheet}
            style={styles.action}
          />
        </View>
      )}
      <WagWarnings />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
