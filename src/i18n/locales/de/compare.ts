export const compare = {
  title: 'Vergleichen',
  topic: 'Thema',
  objectives: 'Lernziele',
  record: 'Journal',
  allDays: 'Alle {{days}} Tage anzeigen',
  fewerDays: 'Weniger anzeigen',
  nothing: 'Keine',
  emptyRecord: 'Noch keine Einträge',
  noReport: 'Diese Reise hat noch keinen Bericht.',
  withReport: 'Sie kommen mit dem Bericht.',
  openReport: 'Bericht öffnen',
  openRecord: 'Journal öffnen',
};
