export const onboarding = {
  tagline: 'Pick a topic. Let a city teach it.',
  profileQuestion: 'How do you learn?',
  privacy: 'No account. Your notes are stored on this phone.',
  start: 'Start',
} as const;
