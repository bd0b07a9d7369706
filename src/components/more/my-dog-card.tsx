import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FIXED_FONT_SCALE, spacing } from '@/constants/theme';
import { isLongName } from '@/data/card-labels';
import { useMe } from '@/hooks/use-me';
import { useTheme } from '@/hooks/use-theme';

const AVATAR_SIZE = 76;

export function MyDogCard(): ReactNode {
  const { colors } = useTheme();
  const { dog, email } = useMe();
  return (
    <Card style={[styles.card, { backgroundColor: colors.surface }]}>
      <Avatar dog={dog} size={AVATAR_SIZE} ring="primary" />
      <View style={styles.text}>
        <AppText
          variant={isLongName(dog.name) ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {dog.name}
        </AppText>
        {dog.breed ? (
          <AppText variant="callout" numberOfLines={1}>
            {dog.breed}
          </AppText>
        ) : null}
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {email}
        </AppText>
      </View>
      <IconButton icon="pencil" label="Edit profile" onPress={() => router.push('/edit-dog')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
