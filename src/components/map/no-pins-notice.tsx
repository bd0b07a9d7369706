import type { ComponentType, ReactNode } from 'react';

import type { MapNoticeProps } from '@/components/map/map-notice';
import { Button } from '@/components/ui/button';
import type { MapData } from '@/hooks/use-map-data';
import { getErrorMessage } from '@/lib/error-messages';
import { openFlipPup, openHomeArea } from '@/lib/navigation';

type NoPinsNoticeProps = { data: MapData; Notice: ComponentType<MapNoticeProps> };

/** Says why there are no pins. The map and the list differ only in their `Notice` layout. */
export function NoPinsNotice({ data, Notice }: NoPinsNoticeProps): ReactNode {
  const { status, query, needsHomeArea } = data;
  if (status === 'offline') {
    return (
      <Notice
        pose="nap"
        title="You’re offline"
        text="Check your connection. The pups will be back as soon as you are."
      />
    );
  }
  if (status === 'error') {
    return (
      <Notice title="We can’t see who’s out" text={getErrorMessage(query.error)}>
        <Button label="Try again" icon="refresh" busy={query.isFetching} onPress={query.refetch} />
      </Notice>
    );
  }
  if (needsHomeArea) {
    return (
      <Notice title="Who’s out near you?" text="Set a home area to see pups Wagging within 10 km.">
        <Button label="Set home area" icon="home" onPress={openHomeArea} />
      </Notice>
    );
  }
  return (
    <Notice
      title="No one’s out right now"
      text="Pups show up here while they Wag. Find a few more friends!"
    >
      <Button label="Play Flip Pup" variant="secondary" onPress={openFlipPup} />
    </Notice>
  );
}
