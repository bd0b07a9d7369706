import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '@/components/ui/use-content-padding';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type PageBackground = 'background' | 'surface';

type PageFrameProps = { header: ReactNode; background?: PageBackground; children: ReactNode };

/** A fixed header row below the status bar, and the rest of the screen for `children`. */
export function PageFrame({
  header,
  background = 'background',
  children,
}: PageFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();

  return (
    <View style={[styles.page, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      <View style={[styles.header, { paddingHorizontal }]}>{header}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: sizes.header },
});
