import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapNotice } from '@/components/map/map-notice';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useDogProfile } from '@/hooks/use-dog-profile';
import { openChat } from '@/lib/navigation';

type MissingPinCardProps = { dogId: string; onClose: () => void };

/** Gives no reason: NAP, a narrower visibility and a block must look alike. */
export function MissingPinCard({ dogId, onClose }: MissingPinCardProps): ReactNode {
  const dog = useDogProfile(dogId).data;

  return (
    <MapNotice
      pose="nap"
      title={`${dog?.name ?? 'This pup'} isn’t on the map now`}
      text="Play time may be over for today."
    >
      <View style={styles.actions}>
        {dog && (
          <Button
            compact
            label="Message"
            icon="chatbubble"
            onPress={() => openChat(dogId)}
            style={styles.action}
          />
        )}
        <Button compact label="Close" variant="secondary" onPress={onClose} style={styles.action} />
      </View>
    </MapNotice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1 },
});
