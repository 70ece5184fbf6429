export const record = {
  title: 'Record',
  search: 'Search this record',
  addNote: 'Add a note',
  filters: 'Show',
  filter: {
    all: 'All',
    notes: 'Notes',
    translations: 'Translations',
    photos: 'Photos',
    phrases: 'Phrases',
  },
  empty: {
    all: {
      title: 'Nothing recorded yet',
      message:
        'Your reflections, notes, translations and photo questions gather here, day by day.',
    },
    unfiled: {
      title: 'Nothing is unfiled',
      message:
        'Notes, translations and photos that belong to no journey wait here.',
    },
    notes: {
      title: 'No notes yet',
      message: 'Write down what you noticed while it is fresh.',
    },
    translations: {
      title: 'No translations yet',
      message: 'What you say or type in Translate is kept as conversations.',
    },
    photos: {
      title: 'No photos yet',
      message:
        'Point the camera at a plaque, an exhibit or a building and ask about it.',
    },
    phrases: {
      title: 'No phrases yet',
      message: 'Star a translation to keep it as a phrase.',
    },
  },
  beforeTrip: 'Before the journey',
  afterTrip: 'After the journey',
  type: {
    reflection: 'Reflection',
    note: 'Note',
    translation: 'Translation',
    phrase: 'Phrase',
    conversation: 'Conversation',
    photo: 'Photo question',
    keptPhoto: 'Photo',
  },
  turns_one: '{{count, number}} turn',
  turns_other: '{{count, number}} turns',
  starred_one: '{{count, number}} starred phrase',
  starred_other: '{{count, number}} starred phrases',
  followUp: 'Follow-up question',
  notAsked: 'not asked yet',
  askNow: 'Ask now',
  actionsFor: 'More actions: {{name}}',
  move: 'Move to another journey',
  moveTo: 'Move to',
  moved: 'Moved to {{name}}',
  deleted: 'Deleted',
  deleteTitle: {
    reflection: 'Delete this reflection?',
    note: 'Delete this note?',
    translation: 'Delete this translation?',
    phrase: 'Delete this phrase?',
    conversation: 'Delete this conversation?',
    photo: 'Delete this photo question?',
    keptPhoto: 'Delete this photo?',
  },
  deleting: {
    text: 'What you wrote will be deleted from this phone for good.',
    translations_one:
      'The text and its translation will be deleted from this phone for good.',
    translations_other:
      'Its {{count, number}} translations, starred ones included, will be deleted from this phone for good.',
    photo_one:
      'The photo and its question will be deleted from this phone for good.',
    photo_other:
      'The photo and its {{count, number}} questions will be deleted from this phone for good.',
    questionOnly:
      'This question and its answer will be deleted for good. The photo stays with its other questions.',
  },
  writeNote: 'Write a note',
  open: {
    Translate: 'Open Translate',
    Camera: 'Open Camera',
  },
} as const;
