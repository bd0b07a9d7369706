export type Choice = 'add' | 'next';

/** The horizontal distance, in points, beyond which releasing a card decides it. */
export const SWIPE_THRESHOLD = 110;
/** In points per second. */
const MIN_FLICK_VELOCITY = 700;
const MIN_FLICK_DISTANCE = 24;

/** The choice made by releasing a card, or null when the card returns to the stack. */
export function getSwipeChoice(translationX: number, velocityX: number): Choice | null {
  'worklet';
  const isFlick = Math.abs(velocityX) >= MIN_FLICK_VELOCITY;
  const isTowardCenter = Math.sign(velocityX) !== Math.sign(translationX);
  if (isFlick && isTowardCenter) return null;
  if (Math.abs(translationX) < (isFlick ? MIN_FLICK_DISTANCE : SWIPE_THRESHOLD)) return null;
  return translationX > 0 ? 'add' : 'next';
}
