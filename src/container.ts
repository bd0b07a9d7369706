import { createKeyedQueue, type KeyedQueue } from '@/lib/keyed-queue';
import type { Services } from '@/lib/services';
import { type AccountRecovery, createAccountRecovery } from '@/store/account-recovery';
import { type Core, createCore } from '@/store/core';
import { createDeckPreferences, type DeckPreferences } from '@/store/deck-preferences';
import { createFeedbackDrafts, type FeedbackDrafts } from '@/store/feedback-drafts';
import { createFeedbackOutbox, type FeedbackOutbox } from '@/store/feedback-outbox';
import { createMessageDrafts, type MessageDrafts } from '@/store/message-drafts';
import { createMessageOutbox, type MessageOutbox } from '@/store/message-outbox';
import { createNotificationOffer, type NotificationOfferStore } from '@/store/notification-offer';
import { createPendingInviteStore, type PendingInviteStore } from '@/store/pending-invite';
import { createPostOutbox, type PostOutbox } from '@/store/post-outbox';
import { createWagController, type WagController } from '@/store/wag/controller';
import { watchWagAlerts } from '@/store/wag-alerts';

/** The app's long-lived objects, shared by the screens and the background location task. */
export type Container = Core & {
  accountRecovery: AccountRecovery;
  wag: WagController;
  deckPreferences: DeckPreferences;
  deckRequestQueue: KeyedQueue;
  feedbackDrafts: FeedbackDrafts;
  feedbackOutbox: FeedbackOutbox;
  messageDrafts: MessageDrafts;
  messageOutbox: MessageOutbox;
  pendingInvite: PendingInviteStore;
  notificationOffer: NotificationOfferStore;
  postOutbox: PostOutbox;
};

export function createContainer(services: Services): Container {
  const core = createCore(services);
  const container: Container = {
    ...core,
    accountRecovery: createAccountRecovery(core),
    wag: createWagController(core),
    deckPreferences: createDeckPreferences(core),
    deckRequestQueue: createKeyedQueue(),
    feedbackDrafts: createFeedbackDrafts(core),
    feedbackOutbox: createFeedbackOutbox(core),
    postOutbox: createPostOutbox(core),
    messageDrafts: createMessageDrafts(core),
    messageOutbox: createMessageOutbox(core),
    pendingInvite: createPendingInviteStore(),
    notificationOffer: createNotificationOffer(core),
  };
  watchWagAlerts(core);
  void core.session.restoreSession();
  return container;
}
