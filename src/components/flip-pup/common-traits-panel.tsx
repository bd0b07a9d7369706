import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DogDetails } from '@/api/types.gen';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { radii, spacing } from '@/constants/theme';
import { type CommonTrait, listCommonTraits } from '@/data/common-traits';
import { useMyDog } from '@/hooks/use-me';
import { useTheme } from '@/hooks/use-theme';

const traitIcons: Record<CommonTrait['kind'], IconName> = {
  temperament: 'happy',
  fetch: 'tennisball',
  size: 'paw',
  age: 'calendar',
};

export function CommonTraitsPanel({ dog }: { dog: DogDetails }): ReactNode {
  const { colors } = useTheme();
  const myDog = useMyDog();
  const traits = listCommonTraits(dog, myDog);

  return (
    <View style={[styles.panel, { backgroundColor: colors.successTint }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" color="success" style={styles.text}>
          {traits.length > 0 ? 'In common' : 'Opposites attract'}
        </AppText>
        <Avatar dog={myDog} size={40} ring="card" />
        <View style={styles.overlappingAvatar}>
          <Avatar dog={dog} size={40} ring="card" />
        </View>
      </View>
      {traits.length === 0 && (
        <AppText variant="callout">A whole new kind of friend for {myDog.name}.</AppText>
      )}
      {traits.map(({ kind, text }) => (
        <View key={kind} style={styles.trait}>
          <Icon name={traitIcons[kind]} color="success" />
          <AppText variant="callout" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  overlappingAvatar: { marginLeft: -spacing.md },
  trait: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
