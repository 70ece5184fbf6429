export const compare = {
  title: 'Vergleichen',
  topic: 'Thema',
  objectives: 'Lernziele',
  record: 'Journal',
  allDays: 'Alle {{days}} Tage zeigen',
  fewerDays: 'Weniger zeigen',
  nothing: 'Keine',
  emptyRecord: 'Noch keine Einträge',
  noReport: 'Diese Reise hat noch keinen Bericht.',
  withReport: 'Sie kommen mit dem Bericht.',
  openReport: 'Bericht öffnen',
  openRecord: 'Journal öffnen',
};
