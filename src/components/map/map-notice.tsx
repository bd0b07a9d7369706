import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/mascot/mascot';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type MapNoticeProps = {
  title: string;
  text: string;
  pose?: MascotPose;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** The compact counterpart of `EmptyState`, which leaves most of the map in view. */
export function MapNotice({ title, text, pose = 'search', children }: MapNoticeProps): ReactNode {
  const { shadows } = useTheme();
  return (
    <Card aria-live="polite" style={[styles.card, { boxShadow: shadows.floating }]}>
      <View style={styles.summary}>
        <Mascot pose={pose} size={76} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
