export const search = {
  field: 'Suchen',
  clear: 'Suche löschen',
  start: {
    title: 'Wonach suchst du?',
    library:
      'Finde Städte, Themen, Stationen und alles, was du notiert, übersetzt oder fotografiert hast. Die Wortfolge ist egal.',
    record:
      'Finde alles, was du in diesem Journal notiert, übersetzt oder fotografiert hast.',
  },
  none: {
    title: 'Nichts gefunden',
    message:
      'Prüfe die Schreibweise oder versuch es mit weniger oder kürzeren Wörtern.',
  },
  tooLong: {
    title: 'Diese Suche ist zu lang',
    message:
      'Kürze sie auf {{limit, number}} Zeichen. Ein paar Wörter genügen.',
  },
  widen: 'Überall suchen',
  group: {
    journey: 'Reisen',
    reflection: 'Notizen und Reflexionen',
    translation: 'Übersetzungen',
    photo: 'Fotofragen',
    stop: 'Stationen',
  },
  showMore: 'Mehr anzeigen',
  shown_one: '{{count, number}} Treffer angezeigt',
  shown_other: '{{count, number}} Treffer angezeigt',
  scopes: 'Suchen in',
  scope: {
    record: 'Dieses Journal',
    library: 'Ganze Bibliothek',
  },
};
