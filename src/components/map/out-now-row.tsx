import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { SectionHeading } from '@/components/ui/section-heading';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useLivePins } from '@/hooks/use-pins';

const MAX_DOG_COUNT = 20;

/** Renders nothing while the Map is empty. */
export function OutNowRow(): ReactNode {
  const pins = useLivePins();
  if (pins.length === 0) return null;

  return (
    <View role="group" aria-label="Out now" style={styles.section}>
      <SectionHeading
        title="Out now"
        action={<Button label="See map" variant="link" onPress={() => router.navigate('/map')} />}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.dogs}
      >
        {pins.slice(0, MAX_DOG_COUNT).map(({ dog }) => (
          <Touchable
            key={dog.id}
            aria-label={`Show ${dog.name} on the map`}
            onPress={() => router.navigate({ pathname: '/map', params: { dogId: dog.id } })}
            style={styles.dog}
          >
            <Avatar dog={dog} size={60} ring="success" isWagging />
            <AppText variant="headingSmall" align="center" numberOfLines={1} style={styles.name}>
              {dog.name}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already leaves room above the heading.
  section: { marginTop: -spacing.sm },
  // The row scrolls to the edges of the screen, through the page's padding.
  scroller: { marginHorizontal: -spacing.lg },
  dogs: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  dog: { alignItems: 'center', gap: spacing.xs, width: 68 },
  name: { alignSelf: 'stretch' },
});
