import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DogSummary } from '@/api/types.gen';
import { Button } from '@/components/ui/button';
import { DogRow } from '@/components/ui/dog-row';
import { spacing } from '@/constants/theme';
import { openReport } from '@/lib/navigation';

type BlockedDogRowProps = { dog: DogSummary; onUnblock: () => void };

export function BlockedDogRow({ dog, onUnblock }: BlockedDogRowProps): ReactNode {
  return (
    <>
      <DogRow dog={dog} subtitle={dog.breed ?? undefined} />
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon="lock-open-outline"
          label="Unblock"
          aria-label={`Unblock ${dog.name}`}
          onPress={onUnblock}
          style={styles.button}
        />
        <Button
          compact
          variant="secondary"
          icon="flag-outline"
          label="Report"
          aria-label={`Report ${dog.name}`}
          onPress={() => openReport({ dog, subject: 'profile', isBlocked: true })}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  button: { flex: 1 },
});
