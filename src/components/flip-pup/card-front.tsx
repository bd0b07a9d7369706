import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { DeckCard } from '@/api/types.gen';
import { GestureHint } from '@/components/flip-pup/gesture-hint';
import { TapArea } from '@/components/flip-pup/tap-area';
import { AppText } from '@/components/ui/app-text';
import { DogPicture } from '@/components/ui/dog-picture';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tag, TagList } from '@/components/ui/tag';
import { MAX_FIXED_FONT_SCALE, spacing } from '@/constants/theme';
import { describeCard, getNameVariant, REQUESTER_LABEL, summarizeTags } from '@/data/card-labels';
import { formatRoughDistance } from '@/data/distance';
import { formatAge, SIZE_LABELS } from '@/data/dog-labels';
import type { Choice } from '@/data/swipe';
import { useNow } from '@/hooks/use-now';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Flip' },
  { name: 'add', label: 'Add' },
  { name: 'next', label: 'Next' },
];

type CardFrontProps = {
  card: DeckCard;
  isActive: boolean;
  showsHint: boolean;
  onFlip: () => void;
  onDecide: (choice: Choice) => void;
};

export function CardFront({
  card,
  isActive,
  showsHint,
  onFlip,
  onDecide,
}: CardFrontProps): ReactNode {
  const now = useNow();

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') onFlip();
    if (actionName === 'add' || actionName === 'next') onDecide(actionName);
  }

  return (
    <TapArea
      testID={`front-${card.id}`}
      accessible
      role="button"
      tabIndex={isActive ? 0 : -1}
      aria-label={describeCard(card, now)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onTap={onFlip}
      style={styles.front}
    >
      <View style={styles.pictureArea}>
        <DogPicture dog={card} style={StyleSheet.absoluteFill} />
        {card.has_requested && <Tag label={REQUESTER_LABEL} tone="success" icon="heart" />}
        {showsHint && <GestureHint />}
      </View>
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <AppText
            variant={getNameVariant(card.name)}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            numberOfLines={2}
            style={styles.name}
          >
            {card.name}
          </AppText>
          {card.birth_date && (
            <AppText variant="heading" color="textSecondary" style={styles.age}>
              {formatAge(card.birth_date, now)}
            </AppText>
          )}
        </View>
        {card.breed ? <AppText numberOfLines={1}>{card.breed}</AppText> : null}
        <View style={styles.facts}>
          {card.distance_km !== null && (
            <IconText icon="location" text={formatRoughDistance(card.distance_km)} />
          )}
          <IconText icon="paw" text={SIZE_LABELS[card.size]} />
        </View>
        <TagList labels={summarizeTags(card.temperament)} />
      </View>
    </TapArea>
  );
}

function IconText({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.iconText}>
      <Icon name={icon} size={15} color="textAccent" />
      <AppText variant="callout" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  front: { flex: 1 },
  pictureArea: {
    flex: 1,
    alignItems: 'flex-start',
    padding: spacing.md,
  },
  details: { gap: 2, padding: spacing.lg, paddingTop: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginBottom: spacing.sm,
  },
  iconText: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
