import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SentRequestsButton } from '@/components/pack/sent-requests-button';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';

export function PackListHeader(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <Button
          compact
          icon="paw"
          label="Play Flip Pup"
          onPress={() => router.navigate('/flip-pup')}
          style={styles.flipPupButton}
        />
        <SentRequestsButton />
      </View>
      {!isOnline && (
        <Banner tone="offline" message="You’re offline, so we can’t tell who’s Wagging." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  flipPupButton: { flexGrow: 1 },
});
