import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

const MASCOT_HEIGHT_RATIO = 0.2;

type EmptyStateProps = {
  title: string;
  text?: string;
  pose?: MascotPose;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, text, pose = 'search', children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={Math.round(height * MASCOT_HEIGHT_RATIO)} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {text ? (
          <AppText variant="callout" color="textSecondary" align="center">
            {text}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 260, gap: spacing.md, marginTop: spacing.xs },
});
