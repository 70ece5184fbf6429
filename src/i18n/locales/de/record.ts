export const record = {
  title: 'Journal',
  search: 'In diesem Journal suchen',
  addNote: 'Notiz hinzufügen',
  filters: 'Anzeigen',
  filter: {
    all: 'Alle',
    notes: 'Notizen',
    translations: 'Übersetzungen',
    photos: 'Fotos',
    phrases: 'Sätze',
  },
  empty: {
    all: {
      title: 'Noch keine Einträge',
      message:
        'Hier sammeln sich Tag für Tag deine Reflexionen, Notizen, Übersetzungen und Fotofragen.',
    },
    unfiled: {
      title: 'Alles ist zugeordnet',
      message:
        'Hier landen Notizen, Übersetzungen und Fotos, die zu keiner Reise gehören.',
    },
    notes: {
      title: 'Noch keine Notizen',
      message: 'Halte fest, was dir aufgefallen ist, solange es frisch ist.',
    },
    translations: {
      title: 'Noch nichts übersetzt',
      message:
        'Was du unter „Übersetzen“ sprichst oder tippst, bleibt als Gespräch erhalten.',
    },
    photos: {
      title: 'Noch keine Fotos',
      message:
        'Richte die Kamera auf eine Tafel, ein Exponat oder ein Gebäude und frag danach.',
    },
    phrases: {
      title: 'Noch keine Sätze',
      message: 'Markiere eine Übersetzung mit dem Stern, um sie dir zu merken.',
    },
  },
  beforeTrip: 'Vor der Reise',
  afterTrip: 'Nach der Reise',
  type: {
    reflection: 'Reflexion',
    note: 'Notiz',
    translation: 'Übersetzung',
    phrase: 'Satz',
    conversation: 'Gespräch',
    photo: 'Fotofrage',
    keptPhoto: 'Foto',
  },
  turns_one: '{{count, number}} Beitrag',
  turns_other: '{{count, number}} Beiträge',
  starred_one: '{{count, number}} gemerkter Satz',
  starred_other: '{{count, number}} gemerkte Sätze',
  followUp: 'Nachfrage',
  notAsked: 'noch nicht gefragt',
  askNow: 'Jetzt fragen',
  actionsFor: 'Weitere Aktionen: {{name}}',
  move: 'In andere Reise verschieben',
  moveTo: 'Verschieben nach',
  moved: 'Nach „{{name}}“ verschoben',
  deleted: 'Gelöscht',
  deleteTitle: {
    reflection: 'Diese Reflexion löschen?',
    note: 'Diese Notiz löschen?',
    translation: 'Diese Übersetzung löschen?',
    phrase: 'Diesen Satz löschen?',
    conversation: 'Dieses Gespräch löschen?',
    photo: 'Diese Fotofrage löschen?',
    keptPhoto: 'Dieses Foto löschen?',
  },
  deleting: {
    text: 'Dein Text wird endgültig von diesem Gerät gelöscht.',
    translations_one:
      'Text und Übersetzung werden endgültig von diesem Gerät gelöscht.',
    translations_other:
      'Die {{count, number}} Übersetzungen werden endgültig von diesem Gerät gelöscht, auch die mit Stern.',
    photo_one:
      'Das Foto und die Frage dazu werden endgültig von diesem Gerät gelöscht.',
    photo_other:
      'Das Foto und die {{count, number}} Fragen dazu werden endgültig von diesem Gerät gelöscht.',
    questionOnly:
      'Diese Frage und ihre Antwort werden endgültig gelöscht. Das Foto bleibt bei den übrigen Fragen.',
  },
  writeNote: 'Notiz schreiben',
  open: {
    Translate: '„Übersetzen“ öffnen',
    Camera: 'Kamera öffnen',
  },
};
