import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DogProfile } from '@/api/types.gen';
import { RelationLabel } from '@/components/pack/relation-label';
import { RequestAnswerButtons } from '@/components/pack/request-answer-buttons';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { usePackActions } from '@/hooks/use-pack-actions';
import { openChat } from '@/lib/navigation';

export function ProfileActions({ dog }: { dog: DogProfile }): ReactNode {
  const { sendRequest, acceptRequest, declineRequest } = usePackActions();
  const { relation, request_id: requestId } = dog;

  if (relation === 'self') {
    return (
      <Button icon="pencil" label="Edit profile" onPress={() => router.navigate('/edit-dog')} />
    );
  }

  const hasRelationLabel = relation === 'member' || relation === 'request_sent';
  return (
    <>
      {relation === 'request_received' && requestId !== null && (
        <Card variant="outlined" style={styles.request}>
          <AppText variant="calloutStrong">{dog.name} would like to join your Pack</AppText>
          <RequestAnswerButtons
            dogName={dog.name}
            onAccept={() => acceptRequest(dog, requestId)}
            onDecline={() => declineRequest(dog, requestId)}
          />
        </Card>
      )}
      <View style={styles.buttons}>
        {relation === 'none' && (
          <Button
            icon="paw"
            label="Invite to Pack"
            onPress={() => sendRequest(dog)}
            style={styles.button}
          />
        )}
        <Button
          variant={hasRelationLabel ? 'primary' : 'secondary'}
          icon={hasRelationLabel ? 'chatbubble' : 'chatbubble-outline'}
          label="Message"
          onPress={() => openChat(dog.id)}
          style={styles.button}
        />
        {hasRelationLabel && <RelationLabel relation={relation} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  request: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
