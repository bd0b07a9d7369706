import { useQuery } from '@tanstack/react-query';

import { getBadges } from '@/api/sdk.gen';
import type { Badges } from '@/api/types.gen';
import { queryKeys } from '@/lib/query-keys';

const NO_BADGES: Badges = { pack_request_count: 0, unread_message_count: 0, unread_reply_count: 0 };

export function useBadges(): Badges {
  const query = useQuery({
    queryKey: queryKeys.badges,
    queryFn: async () => (await getBadges()).data,
  });
  return query.data ?? NO_BADGES;
}
