export const route = {
  view: {
    label: 'Ansicht',
    list: 'Liste',
    map: 'Karte',
  },
  allDays: 'Alle Tage',
  objectives: 'Lernziele',
  prompts: 'Fragen zur Reflexion',
  writeReflection: 'Reflexion schreiben',
  record: 'Journal',
  report: 'Bericht',
  stop: {
    numbered: 'Station {{number}}: {{name}}',
    why: 'Warum es wichtig ist',
    questions: 'Fragen zum Nachdenken',
    visited: 'Besucht',
    own: 'Deine eigene Station',
    unconfirmed: 'Ort nicht bestätigt',
    writeNote: 'Notiz schreiben',
    note: 'Deine Notiz',
    askCamera: 'Mit der Kamera fragen',
    openInMaps: 'In Karten öffnen',
    noMapsApp: 'Keine Karten-App konnte diesen Ort öffnen.',
  },
  distance: {
    metres: '{{amount, number}} m Luftlinie',
    kilometres: '{{amount, number}} km Luftlinie',
  },
  stream: {
    planningDay: 'Dieser Tag wird geplant',
    writingStop: 'Diese Station wird erstellt',
    missing: 'Noch nicht erstellt',
    whole: 'Deine Route ist fertig',
  },
  resume: {
    action: 'Fortsetzen',
    nothing: 'Noch nichts angekommen',
    stops_one: '{{arrived}} von {{count}} Station erhalten',
    stops_other: '{{arrived}} von {{count}} Stationen erhalten',
    days_one:
      '{{count}} Station erhalten, {{planned}} von {{days}} Tagen geplant',
    days_other:
      '{{count}} Stationen erhalten, {{planned}} von {{days}} Tagen geplant',
    interrupted: 'Die Erstellung wurde unterbrochen.',
    connectionLost: 'Die Verbindung ist abgebrochen.',
  },
  map: {
    unpinned_one: '{{count}} Station ohne Pin',
    unpinned_other: '{{count}} Stationen ohne Pin',
    offline: 'Offline: Straßen können fehlen',
    showList: 'Liste anzeigen',
    noPins: {
      title: 'Keine Pins vorhanden',
      message:
        'Nur bestätigte Orte bekommen einen Pin. In der Liste sucht „In Karten öffnen“ eine Station nach ihrem Namen.',
    },
    waiting: {
      title: 'Die Pins sind unterwegs',
      message: 'Sie erscheinen, sobald der Tag geplant ist.',
    },
    noKey: {
      title: 'Die Karte ist nicht verfügbar',
      message:
        'Diese App-Version hat keinen Google-Maps-Schlüssel. In der Liste zeigt „In Karten öffnen“ jede Station in deiner Karten-App.',
    },
  },
  moveStartDate: 'Startdatum verschieben',
  movedTo: 'Neuer Termin: {{dates}}',
  edit: {
    title: 'Stationen bearbeiten',
    locked: 'Sobald die Route vollständig ist',
    up: 'Nach oben: {{name}}',
    down: 'Nach unten: {{name}}',
    remove: 'Entfernen: {{name}}',
  },
  emptyDay: 'Keine Stationen an diesem Tag',
  removal: {
    title: 'Diese Station entfernen?',
    message:
      '„{{name}}“ wird aus der Route genommen. Deine Notizen und Fotos von dort bleiben im Journal.',
    confirm: 'Entfernen',
  },
  add: {
    title: 'Station hinzufügen',
    name: 'Name des Ortes',
    hint: 'Mit dem vollen oder örtlichen Namen findet sich am ehesten ein Pin.',
    missing: 'Gib den Namen eines Ortes ein.',
    confirm: 'Hinzufügen',
  },
  pin: {
    find: 'Pin suchen',
    pinned: 'Auf der Karte markiert',
    unknown: 'Ohne Pin gespeichert: Der Name wurde nicht gefunden.',
    offline: 'Ohne Pin gespeichert. Die Suche braucht eine Verbindung.',
    failed: 'Ohne Pin gespeichert. Versuch die Suche später erneut.',
  },
};
