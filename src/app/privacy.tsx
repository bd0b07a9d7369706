import type { ReactNode } from 'react';

import { PRIVACY_SECTIONS } from '@/components/more/privacy-sections';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { StackPage } from '@/components/ui/stack-page';
import { navigateBack } from '@/lib/navigation';

export default function PrivacyScreen(): ReactNode {
  return (
    <StackPage title="Privacy and rules">
      <ScrollContent>
        {PRIVACY_SECTIONS.map(({ title, tone, rows }) => (
          <SettingsGroup key={title} title={title}>
            {rows.map((row) => (
              <SettingsRow key={row.label} tone={tone} {...row} />
            ))}
          </SettingsGroup>
        ))}
        <Button variant="secondary" label="Got it" onPress={navigateBack} />
      </ScrollContent>
    </StackPage>
  );
}
