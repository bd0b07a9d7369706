/**
 * The key prefix of each cached resource. A query appends its parameters, as in
 * `[...queryKeys.dog, dogId]`, and invalidating the prefix reaches all of them.
 */
export const queryKeys = {
  me: ['me'],
  badges: ['badges'],
  dog: ['dog'],
  dogSearch: ['dog-search'],
  deck: ['deck'],
  deckPreview: ['deck-preview'],
  pack: ['pack'],
  packRequests: ['pack-requests'],
  blocks: ['blocks'],
  mapPins: ['map-pins'],
  napFix: ['nap-fix'],
  notificationPermission: ['notification-permission'],
  /** The list. Append a dog's id for the conversation with that dog. */
  conversations: ['conversations'],
  messages: ['messages'],
  /** The prefix of the three post lists below. */
  posts: ['posts'],
  feed: ['posts', 'feed'],
  dogPosts: ['posts', 'dog'],
  hashtagPosts: ['posts', 'hashtag'],
  feedback: ['feedback'],
  inviter: ['inviter'],
} as const;
