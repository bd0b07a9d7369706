import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteAccountRow } from '@/components/more/delete-account-row';
import { MyDogCard } from '@/components/more/my-dog-card';
import { SignOutRow } from '@/components/more/sign-out-row';
import { AppText } from '@/components/ui/app-text';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TabPage } from '@/components/ui/tab-page';
import { useBadges } from '@/hooks/use-badges';
import { useMyDog } from '@/hooks/use-me';
import { APP_VERSION } from '@/lib/app-version';
import { openDogProfile } from '@/lib/navigation';

export default function MoreScreen(): ReactNode {
  const dog = useMyDog();
  const hasUnreadReply = useBadges().unread_reply_count > 0;
  return (
    <TabPage overline="You and your dog" title="More">
      <ScrollContent>
        <MyDogCard />
        <SettingsGroup>
          <SettingsRow
            icon="settings"
            label="Settings"
            subtitle="Visibility, alerts and home area"
            onPress={() => router.push('/settings')}
          />
          <SettingsRow
            icon="paw"
            label="My dog"
            subtitle="Your profile and posts"
            onPress={() => openDogProfile(dog.id)}
          />
          <SettingsRow
            icon="chatbox-ellipses"
            label="Feedback"
            subtitle={hasUnreadReply ? 'The team has replied' : 'Send a note to the team'}
            hasDot={hasUnreadReply}
            onPress={() => router.push('/feedback')}
          />
          <SettingsRow
            icon="shield-checkmark"
            tone="success"
            label="Privacy and community rules"
            subtitle="How we keep play safe"
            onPress={() => router.push('/privacy')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsGroup>
        <AppText variant="caption" color="textSecondary" align="center">
          Wagalong {APP_VERSION}
        </AppText>
      </ScrollContent>
    </TabPage>
  );
}
