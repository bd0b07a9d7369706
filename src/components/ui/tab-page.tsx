import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { type PageBackground, PageFrame } from '@/components/ui/page-frame';
import { MAX_FIXED_FONT_SCALE, spacing } from '@/constants/theme';

type TabPageProps = {
  overline: string;
  title: string;
  action?: ReactNode;
  background?: PageBackground;
  children: ReactNode;
};

export function TabPage({
  overline,
  title,
  action,
  background,
  children,
}: TabPageProps): ReactNode {
  const header = (
    <>
      <View style={styles.titles}>
        <AppText
          variant="overline"
          color="textAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {action}
    </>
  );

  return (
    <PageFrame header={header} background={background}>
      {children}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingLeft: spacing.xs, paddingTop: spacing.xs },
});
