export const search = {
  field: 'Search',
  clear: 'Clear search',
  start: {
    title: 'What are you looking for?',
    library:
      'Find a city, a topic, a stop, or anything you wrote, translated or photographed. Words can come in any order.',
    record:
      'Find anything you wrote, translated or photographed in this record.',
  },
  none: {
    title: 'Nothing found',
    message: 'Check the spelling, or try fewer or shorter words.',
  },
  tooLong: {
    title: 'This search is too long',
    message:
      'Shorten it to {{limit, number}} characters. A few words are enough.',
  },
  widen: 'Search the whole library',
  group: {
    journey: 'Journeys',
    reflection: 'Notes and reflections',
    translation: 'Translations',
    photo: 'Photo questions',
    stop: 'Stops',
  },
  showMore: 'Show more',
  shown_one: '{{count, number}} result shown',
  shown_other: '{{count, number}} results shown',
  scopes: 'Search in',
  scope: {
    record: 'This record',
    library: 'Whole library',
  },
} as const;
