import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DeckCard } from '@/api/types.gen';
import { CommonTraitsPanel } from '@/components/flip-pup/common-traits-panel';
import { TapArea } from '@/components/flip-pup/tap-area';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { TagList } from '@/components/ui/tag';
import { MAX_FIXED_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { getNameVariant } from '@/data/card-labels';
import { formatRoughDistance } from '@/data/distance';
import { formatAge, listTemperamentLabels, SIZE_LABELS } from '@/data/dog-labels';
import { formatMonth, parseCalendarDate } from '@/data/time';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { openDogProfile, openReport } from '@/lib/navigation';

type CardBackProps = { card: DeckCard; onFlip: () => void; onBlock: () => void };

export function CardBack({ card, onFlip, onBlock }: CardBackProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow();

  return (
    <>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <TapArea testID={`back-${card.id}`} onTap={onFlip} style={styles.content}>
          <View style={[styles.header, { backgroundColor: colors.primaryTint }]}>
            <Avatar dog={card} size={84} ring="card" />
            <View style={styles.headerText}>
              <AppText
                role="heading"
                variant={getNameVariant(card.name)}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {card.name}
              </AppText>
              {card.breed ? <AppText variant="callout">{card.breed}</AppText> : null}
              {card.distance_km !== null && (
                <AppText variant="caption" color="textSecondary">
                  {formatRoughDistance(card.distance_km)}
                </AppText>
              )}
            </View>
          </View>
          <View style={styles.body}>
            {card.bio ? (
              <View style={styles.bio}>
                <AppText role="heading" variant="heading">
                  About me
                </AppText>
                <AppText variant="callout">{card.bio}</AppText>
              </View>
            ) : null}
            <CommonTraitsPanel dog={card} />
            <View style={styles.tiles}>
              {card.birth_date && <FactTile label="Age" value={formatAge(card.birth_date, now)} />}
              <FactTile label="Size" value={SIZE_LABELS[card.size]} />
              {card.birth_date && (
                <FactTile label="Born" value={formatMonth(parseCalendarDate(card.birth_date))} />
              )}
            </View>
            <TagList labels={listTemperamentLabels(card.temperament)} />
          </View>
          <View style={styles.flipHint}>
            <Icon name="sync" size={16} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              Tap the card to flip it back
            </AppText>
          </View>
        </TapArea>
      </ScrollView>
      <View style={[styles.actions, { borderColor: colors.border }]}>
        <Button
          label="Full profile"
          variant="link"
          icon="paw-outline"
          onPress={() => openDogProfile(card.id)}
        />
        <Button
          label="Report"
          variant="link"
          icon="flag-outline"
          onPress={() => openReport({ dog: card, subject: 'profile' })}
        />
        <Button label="Block" variant="link" icon="ban" onPress={onBlock} />
      </View>
    </>
  );
}

function FactTile({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="calloutStrong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  headerText: { flex: 1 },
  body: { flexGrow: 2, justifyContent: 'space-around', gap: spacing.md, padding: spacing.lg },
  bio: { gap: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  flipHint: {
    flexGrow: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
});
