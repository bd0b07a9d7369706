import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DogSearchResult } from '@/api/types.gen';
import { RelationLabel } from '@/components/pack/relation-label';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { usePackActions } from '@/hooks/use-pack-actions';

export function SearchResultAction({ dog }: { dog: DogSearchResult }): ReactNode {
  const { sendRequest, acceptRequest } = usePackActions();

  switch (dog.relation) {
    case 'none':
      return (
        <Button
          compact
          label="Invite to Pack"
          aria-label={`Invite to Pack, ${dog.name}`}
          onPress={() => sendRequest(dog)}
          style={styles.narrowButton}
        />
      );
    case 'request_received':
      return (
        <Button
          compact
          icon="checkmark"
          label="Accept"
          aria-label={`Accept ${dog.name}`}
          onPress={() => dog.request_id && acceptRequest(dog, dog.request_id)}
        />
      );
    case 'request_sent':
    case 'member':
      return <RelationLabel relation={dog.relation} />;
    case 'self':
      return null;
  }
}

const styles = StyleSheet.create({
  narrowButton: { paddingHorizontal: spacing.md },
});
