import type { Services } from '@/lib/services';
import { type Core, createCore } from '@/store/core';
import { createFeedbackOutbox, type FeedbackOutbox } from '@/store/feedback-outbox';

/** The app's long-lived objects, shared by the screens and the background location task. */
export type Container = Core & {
  feedbackOutbox: FeedbackOutbox;
};

export function createContainer(services: Services): Container {
  const core = createCore(services);
  const container: Container = {
    ...core,
    feedbackOutbox: createFeedbackOutbox(core),
  };
  void core.session.restore();
  return container;
}
