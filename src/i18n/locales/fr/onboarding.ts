export const onboarding = {
  tagline: 'Choisissez un sujet. La ville l’enseigne.',
  profileQuestion: 'Comment apprenez-vous ?',
  privacy: 'Sans compte. Vos notes restent sur ce téléphone.',
  start: 'Commencer',
};
