import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';

type AuthLinkProps = { prompt: string; label: string; onPress: () => void };

export function AuthLink({ prompt, label, onPress }: AuthLinkProps): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <AppText variant="callout" color="textSecondary" align="center">
        {prompt}{' '}
        <AppText variant="calloutStrong" color="textAccent">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
