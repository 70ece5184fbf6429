export const compare = {
  title: 'Comparer',
  topic: 'Sujet',
  objectives: 'Objectifs d’apprentissage',
  record: 'Carnet',
  allDays: 'Afficher les {{days}} jours',
  fewerDays: 'Réduire',
  nothing: 'Rien',
  emptyRecord: 'Carnet encore vide',
  noReport: 'Ce voyage n’a pas encore de rapport.',
  withReport: 'Elles viendront avec le rapport.',
  openReport: 'Voir le rapport',
  openRecord: 'Voir le carnet',
};
