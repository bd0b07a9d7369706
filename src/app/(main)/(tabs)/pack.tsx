import { type ReactNode, useState } from 'react';

import type { PackMember } from '@/api/types.gen';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { EmptyPack } from '@/components/pack/empty-pack';
import { PackList } from '@/components/pack/pack-list';
import { QueryContent } from '@/components/ui/query-content';
import { TabPage } from '@/components/ui/tab-page';
import { WagSwitch } from '@/components/wag/wag-switch';
import { formatCount } from '@/data/time';
import { usePack } from '@/hooks/use-pack';

export default function PackScreen(): ReactNode {
  const query = usePack();
  const [dogToBlock, setDogToBlock] = useState<PackMember | null>(null);
  const overline = query.data?.length ? formatCount(query.data.length, 'friend') : 'Your friends';

  return (
    <TabPage overline={overline} title="Pack" action={<WagSwitch />}>
      <QueryContent query={query}>
        {(members) =>
          members.length > 0 ? (
            <PackList members={members} onBlock={setDogToBlock} />
          ) : (
            <EmptyPack />
          )
        }
      </QueryContent>
      <BlockSheet
        dog={dogToBlock}
        visible={dogToBlock !== null}
        onClose={() => setDogToBlock(null)}
      />
    </TabPage>
  );
}
