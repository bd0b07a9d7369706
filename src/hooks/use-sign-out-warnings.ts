import { formatCount } from '@/data/text';
import { useContainer } from '@/hooks/use-container';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOutboxEntries } from '@/hooks/use-outbox';
import { useWagPhase } from '@/hooks/use-wag';

/** What an owner should know before signing out at this moment. */
export function useSignOutWarnings(): string[] {
  const { messageOutbox, postOutbox, feedbackOutbox } = useContainer();
  const isOnline = useIsOnline();
  const wagPhase = useWagPhase();
  const unsentCounts = {
    message: useOutboxEntries(messageOutbox).length,
    post: useOutboxEntries(postOutbox).length,
    note: useOutboxEntries(feedbackOutbox).length,
  };
  const unsentLabels = Object.entries(unsentCounts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));

  const warnings: string[] = [];
  if (unsentLabels.length > 0) {
    warnings.push(`You’ll lose what hasn’t been sent yet: ${unsentLabels.join(', ')}.`);
  }
  if (wagPhase === 'wag' && !isOnline) {
    warnings.push(
      'You’re offline, so your last pin may stay visible until you reconnect or 30 minutes pass.',
    );
  }
  return warnings;
}
