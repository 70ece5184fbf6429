export const compare = {
  title: 'Compare',
  topic: 'Topic',
  objectives: 'Objectives',
  record: 'Record',
  allDays: 'Show all {{days}} days',
  fewerDays: 'Show less',
  nothing: 'None',
  emptyRecord: 'Nothing recorded yet',
  noReport: 'This journey has no report yet.',
  withReport: 'These come with the report.',
  openReport: 'Open report',
  openRecord: 'Open record',
} as const;
