import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { MainNavigator } from '@/components/navigation/main-navigator';
import { Button } from '@/components/ui/button';
import { CenteredPage } from '@/components/ui/centered-page';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useContainer } from '@/hooks/use-container';
import { MeContext, useMeQuery } from '@/hooks/use-me';
import { useTheme } from '@/hooks/use-theme';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const { session } = useContainer();
  const { colors } = useTheme();
  const meQuery = useMeQuery();
  const me = meQuery.data;

  if (!me?.dog) {
    const spinner = <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />;
    return (
      <CenteredPage>
        <QueryFallback query={meQuery} skeleton={spinner} />
        {!meQuery.isFetching && (
          <Button label="Sign out" variant="link" onPress={session.signOut} />
        )}
      </CenteredPage>
    );
  }

  return (
    <MeContext value={{ ...me, dog: me.dog }}>
      <MainNavigator />
    </MeContext>
  );
}
