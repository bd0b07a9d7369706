import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestAnswerButtons } from '@/components/pack/request-answer-buttons';
import { Button } from '@/components/ui/button';
import { DogRow } from '@/components/ui/dog-row';
import { SettingsGroup } from '@/components/ui/settings-group';
import { spacing } from '@/constants/theme';
import { formatDogSubtitle } from '@/data/dog-subtitle';
import { formatLoadedCount } from '@/data/text';
import { usePackActions } from '@/hooks/use-pack-actions';
import { usePackRequests } from '@/hooks/use-pack-requests';
import { openDogProfile } from '@/lib/navigation';

/** More would push the conversations far down the screen. */
const COLLAPSED_ROW_COUNT = 3;
/** An answered row leaves at once, so a double tap would otherwise answer the next dog too. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/** The incoming Pack requests. Renders nothing when there are none. */
export function PackRequestsSection(): ReactNode {
  const query = usePackRequests('incoming');
  const { acceptRequest, declineRequest } = usePackActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLocked, setIsLocked] = useState(false);

  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  const requests = query.data ?? [];
  if (requests.length === 0) return null;
  const visibleRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenRows = visibleRequests.length < requests.length;

  return (
    <View style={isLocked && styles.locked}>
      <SettingsGroup
        title={`Pack requests · ${formatLoadedCount(requests.length, query.hasNextPage)}`}
      >
        {visibleRequests.map(({ id, dog }) => (
          <View key={id}>
            <DogRow
              dog={dog}
              subtitle={formatDogSubtitle(dog)}
              onPress={() => openDogProfile(dog.id)}
            />
            <RequestAnswerButtons
              dogName={dog.name}
              onAccept={() => {
                setIsLocked(true);
                acceptRequest(dog, id);
              }}
              onDecline={() => {
                setIsLocked(true);
                declineRequest(dog, id);
              }}
              style={styles.buttons}
            />
          </View>
        ))}
        {(hasHiddenRows || query.hasNextPage) && (
          <Button
            variant="link"
            label="Show more requests"
            busy={query.isFetchingNextPage}
            onPress={() => (hasHiddenRows ? setIsExpanded(true) : query.fetchNextPage())}
          />
        )}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
