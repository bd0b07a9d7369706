import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '@/components/ui/use-content-padding';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function ChatFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { paddingHorizontal } = useContentPadding();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <View
      style={[
        styles.footer,
        { paddingHorizontal, paddingBottom },
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});
