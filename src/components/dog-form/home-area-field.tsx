import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { HomeAreaChooser } from '@/components/home-area/home-area-chooser';
import { HomeAreaSummary } from '@/components/home-area/home-area-summary';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import type { CachedHomeArea } from '@/data/home-area';
import type { DogFormValues } from '@/hooks/use-dog-form';

type HomeAreaFieldProps = { control: Control<DogFormValues>; savedHomeArea: CachedHomeArea | null };

export function HomeAreaField({ control, savedHomeArea }: HomeAreaFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'homeArea' }).field;
  const homeArea = value === 'unchanged' ? savedHomeArea : value;

  return (
    <Card variant="outlined" style={styles.card}>
      <AppText role="heading" variant="heading">
        Home area
      </AppText>
      {homeArea ? (
        <HomeAreaSummary homeArea={homeArea} />
      ) : (
        <AppText variant="callout">Optional. Add one to meet nearby pups.</AppText>
      )}
      <HomeAreaChooser compact value={homeArea} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
