import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccountSettings } from '@/components/settings/account-settings';
import { AlertSettings } from '@/components/settings/alert-settings';
import { PrivacySettings } from '@/components/settings/privacy-settings';
import { VisibilitySettings } from '@/components/settings/visibility-settings';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackPage } from '@/components/ui/stack-page';
import { spacing } from '@/constants/theme';
import { useMyDog } from '@/hooks/use-me';

export default function SettingsScreen(): ReactNode {
  const dog = useMyDog();
  return (
    <StackPage title="Settings">
      <ScrollContent>
        <OfflineBanner message="You’re offline. Reconnect to change your settings." />
        <VisibilitySettings />
        <AlertSettings />
        <PrivacySettings />
        <AccountSettings />
        <Banner
          icon="battery-half"
          message="Wagging in the background can drain your battery. Switch to NAP when play is over."
        />
        <AppText variant="caption" color="textSecondary" align="center" style={styles.footnote}>
          Your location is only used to show {dog.name} to the people you choose.
        </AppText>
      </ScrollContent>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xl },
});
