import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BackButton } from '@/components/ui/back-button';
import { type PageBackground, PageFrame } from '@/components/ui/page-frame';
import { MAX_FIXED_FONT_SCALE, sizes } from '@/constants/theme';

type StackPageProps = {
  /** A string is centred; an element fills the space between the two buttons. */
  title: string | ReactElement;
  action?: ReactNode;
  background?: PageBackground;
  children: ReactNode;
};

export function StackPage({ title, action, background, children }: StackPageProps): ReactNode {
  const header = (
    <>
      <BackButton />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant="title"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </>
  );

  return (
    <PageFrame header={header} background={background}>
      {children}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
