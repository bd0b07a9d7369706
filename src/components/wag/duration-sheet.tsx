import type { ReactNode } from 'react';

import type { WagDurationMinutes } from '@/api/types.gen';
import { type MenuAction, MenuSheet } from '@/components/ui/menu-sheet';
import { useUpdateWag, useWagSheet } from '@/hooks/use-wag';

const OPTIONS: (Omit<MenuAction, 'onPress'> & { minutes: WagDurationMinutes | null })[] = [
  { minutes: 30, icon: 'timer-outline', label: '30 minutes from now' },
  { minutes: 60, icon: 'timer-outline', label: '1 hour from now' },
  { minutes: 120, icon: 'timer-outline', label: '2 hours from now' },
  {
    minutes: null,
    icon: 'infinite',
    label: 'Until I switch off',
    subtitle: 'Remember to NAP before you head home.',
  },
];

export function DurationSheet(): ReactNode {
  const sheet = useWagSheet('duration');
  const updateWag = useUpdateWag();

  return (
    <MenuSheet
      visible={sheet.isOpen}
      title="When should WAG end?"
      message="We’ll switch you to NAP and let you know."
      actions={OPTIONS.map(({ minutes, ...option }) => ({
        ...option,
        onPress: () => updateWag.mutate({ duration_minutes: minutes }),
      }))}
      onClose={sheet.closeSheet}
    />
  );
}
