import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { radii, spacing } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUploadProgress } from '@/hooks/use-outbox';
import { useTheme } from '@/hooks/use-theme';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import type { QueuedPost } from '@/store/post-outbox';

/** Overlays the photo, so that the card keeps its height when the post is published. */
export function QueuedPostStatus({ entry }: { entry: QueuedPost }): ReactNode {
  const { postOutbox } = useContainer();
  const isOnline = useIsOnline();
  const uploadedFraction = useUploadProgress(postOutbox, entry.clientId);

  function renderStatus(): ReactNode {
    if (entry.status === 'refused') {
      return (
        <Banner
          tone="danger"
          title="Not published"
          message={ERROR_MESSAGES[entry.errorCode ?? 'unknown']}
          action={
            <Button
              variant="link"
              label="Retry"
              onPress={() => postOutbox.retryEntry(entry.clientId)}
            />
          }
        />
      );
    }
    const isAwaitingRetry = entry.errorCode !== null && uploadedFraction === null;
    if (!isOnline || isAwaitingRetry) {
      return (
        <Banner
          tone="offline"
          icon="time-outline"
          title="Waiting to publish"
          message="It’s saved, and we’ll keep trying."
        />
      );
    }
    return <UploadProgress fraction={entry.photoUrl === null ? (uploadedFraction ?? 0) : 1} />;
  }

  return <View style={styles.overlay}>{renderStatus()}</View>;
}

function UploadProgress({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Publishing"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.progress, { backgroundColor: colors.card }]}
    >
      <AppText variant="captionStrong">Publishing</AppText>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <AppText variant="caption" color="textSecondary" align="right" style={styles.percent}>
        {`${percent}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
  },
  track: { flex: 1, borderRadius: radii.pill },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  percent: { minWidth: 36 },
});
