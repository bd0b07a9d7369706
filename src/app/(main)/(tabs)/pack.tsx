import { type ReactNode, useState } from 'react';

import type { PackMember } from '@/api/types.gen';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { EmptyPack } from '@/components/pack/empty-pack';
import { PackList } from '@/components/pack/pack-list';
import { PackShortcuts } from '@/components/pack/pack-shortcuts';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';
import { formatCount } from '@/data/text';
import { usePack } from '@/hooks/use-pack';

export default function PackScreen(): ReactNode {
  const query = usePack();
  const members = query.data;
  const [dogToBlock, setDogToBlock] = useState<PackMember | null>(null);
  const overline = members?.length ? formatCount(members.length, 'friend') : 'Your friends';

  function renderContent(): ReactNode {
    if (members === undefined) {
      return (
        <ScrollContent>
          <PackShortcuts />
          <QueryFallback query={query} />
        </ScrollContent>
      );
    }
    if (members.length === 0) return <EmptyPack />;
    return <PackList members={members} onBlock={setDogToBlock} />;
  }

  return (
    <TabPage overline={overline} title="Pack" action={<WagSwitch />}>
      {renderContent()}
      <BlockSheet
        dog={dogToBlock}
        visible={dogToBlock !== null}
        onClose={() => setDogToBlock(null)}
      />
    </TabPage>
  );
}
