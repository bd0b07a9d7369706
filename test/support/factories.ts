import { randomUUID } from 'node:crypto';

import type {
  Badges,
  ConversationView,
  DeckCard,
  DogProfile,
  FeedbackView,
  Me,
  MessageView,
  PackRequestView,
  Pin,
  PostView,
  WagStatusView,
} from '@/api/types.gen';

export const LOCAL_PHOTO = { uri: 'file:///photos/park.jpg', width: 1600, height: 1200 };
export const MY_DOG_ID = 'my-dog';
export const HOME_AREA = { lat: 51.54, lng: -0.04 };

type AnyDog = DogProfile & DeckCard;

export function buildPage<Item>(items: Item[] = [], nextCursor: string | null = null) {
  return { items, next_cursor: nextCursor };
}

/** Has the fields of every dog shape: summary, deck card, search result, Pack member, profile. */
export function buildDog(overrides: Partial<AnyDog> = {}): AnyDog {
  return {
    id: randomUUID(),
    name: 'Scout',
    breed: 'Border Collie',
    photo_url: null,
    birth_date: null,
    age_group: null,
    size: 'medium',
    temperament: [],
    bio: null,
    distance_km: 3,
    relation: 'none',
    request_id: null,
    is_wagging: false,
    has_requested: false,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'my-user',
    email: 'sam@example.com',
    has_password: true,
    visibility: 'pack',
    alert_scope: 'pack',
    alert_radius_km: 5,
    home_area: HOME_AREA,
    dog: buildDog({ id: MY_DOG_ID, name: 'Biscuit', breed: 'Golden Retriever' }),
    ...overrides,
  };
}

export function buildWagStatus(overrides: Partial<WagStatusView> = {}): WagStatusView {
  return {
    state: 'nap',
    lat: null,
    lng: null,
    accuracy_m: null,
    note: null,
    started_at: null,
    ends_at: null,
    updated_at: null,
    is_started_by_this_session: false,
    ...overrides,
  };
}

export function buildPin(overrides: Partial<Pin> = {}): Pin {
  return {
    dog: buildDog(),
    is_pack_member: true,
    lat: 51.5391,
    lng: -0.0342,
    accuracy_m: 10,
    distance_m: 600,
    note: null,
    started_at: new Date().toISOString(),
    updated_at: new Date().toISOString(),
    ...overrides,
  };
}

/** An incoming request, unless `overrides` says otherwise. */
export function buildPackRequest(overrides: Partial<PackRequestView> = {}): PackRequestView {
  const dog = overrides.dog ?? buildDog();
  return {
    id: randomUUID(),
    from_dog: dog.id,
    to_dog: MY_DOG_ID,
    status: 'pending',
    created_at: new Date().toISOString(),
    dog,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<MessageView> = {}): MessageView {
  return {
    id: randomUUID(),
    conversation_id: randomUUID(),
    sender_dog: MY_DOG_ID,
    client_id: randomUUID(),
    text: 'Park at 5?',
    image_url: null,
    sent_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<ConversationView> = {}): ConversationView {
  const dog = overrides.dog ?? buildDog();
  return {
    id: randomUUID(),
    members: [MY_DOG_ID, dog.id],
    dog,
    is_wagging: false,
    is_read_only: false,
    last_message: null,
    last_message_at: null,
    unread_count: 0,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<PostView> = {}): PostView {
  const dog = overrides.dog ?? buildDog();
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    dog_id: dog.id,
    dog,
    is_pack_member: false,
    image_url: `/media/${randomUUID()}`,
    image_width: 1600,
    image_height: 1200,
    caption: 'Fun day #so_pupular',
    hashtags: ['so_pupular'],
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildFeedback(overrides: Partial<FeedbackView> = {}): FeedbackView {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    topic: null,
    body: 'Could we save our favourite parks?',
    screenshot_url: null,
    report_subject: null,
    report_reason: null,
    reported_dog_name: null,
    status: 'sent',
    reply: null,
    replied_at: null,
    has_unread_reply: false,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export function buildBadges(overrides: Partial<Badges> = {}): Badges {
  return { pack_request_count: 0, unread_message_count: 0, unread_reply_count: 0, ...overrides };
}
