export const onboarding = {
  tagline: 'Wähle ein Thema. Eine Stadt erklärt es dir.',
  profileQuestion: 'Wie lernst du?',
  privacy: 'Kein Konto. Deine Notizen liegen auf diesem Gerät.',
  start: 'Starten',
};
