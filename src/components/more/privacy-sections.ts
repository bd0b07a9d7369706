export const PRIVACY_SECTIONS = [
  {
    title: 'Your location',
    tone: 'success',
    rows: [
      {
        icon: 'paw',
        label: 'Shared only on WAG',
        subtitle:
          'Only a tap starts WAG. NAP erases your position, and so do your timer and 30 minutes without an update. We keep no history.',
      },
      {
        icon: 'people',
        label: 'You choose who sees it',
        subtitle:
          'Just your Pack, unless you choose All nearby. We use it only to show your dog to those people and to alert them.',
      },
      {
        icon: 'home',
        label: 'Your home area is rough',
        subtitle:
          'It’s an optional square about 1 km wide. Nearby owners can tell roughly which neighbourhood it is, never your address.',
      },
    ],
  },
  {
    title: 'Your information',
    tone: 'nap',
    rows: [
      {
        icon: 'eye',
        label: 'Profiles and posts',
        subtitle:
          'Any signed-in owner you haven’t blocked can see them. They never see your email. We remove the hidden location from every photo.',
      },
      {
        icon: 'chatbubbles',
        label: 'Chats',
        subtitle:
          'Only the two of you can open a chat in the app. If one of you reports it, the team gets a copy of the other’s recent messages.',
      },
      {
        icon: 'trash',
        label: 'Deleting your account',
        subtitle:
          'Everything of yours goes, with your photos and any copies of your words in reports. Only the safety reports that you sent stay, no longer linked to you.',
      },
    ],
  },
  {
    title: 'Community rules',
    tone: 'accent',
    rows: [
      {
        icon: 'person',
        label: 'For adults',
        subtitle: 'You must be 18 or over, and the dog must be in your care.',
      },
      {
        icon: 'heart',
        label: 'Be kind',
        subtitle: 'No harassment, hate, cruelty, sexual content or spam.',
      },
      {
        icon: 'sunny',
        label: 'Meet safely',
        subtitle:
          'Meet in public, be honest about your dog, and never follow anyone or pass on their location.',
      },
      {
        icon: 'flag',
        label: 'Speak up',
        subtitle:
          'Block or report any dog; its owner isn’t notified. We remove posts and suspend accounts that break these rules.',
      },
    ],
  },
] as const;
