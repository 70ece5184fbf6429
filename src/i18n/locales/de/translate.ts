export const translate = {
  translate: 'Übersetzen',
  translating: 'Wird übersetzt',
  source: 'Ausgangssprache',
  target: 'Zielsprache',
  swap: 'Sprachen tauschen',
  text: 'Text zum Übersetzen',
  blank: 'Gib einen Text zum Übersetzen ein.',
  speaker: {
    type: 'Auf Deutsch tippen',
    speak: 'Bitte Deutsch sprechen',
    reply: 'Auf Deutsch antworten',
  },
  letThemReply: 'Antworten lassen',
  empty: {
    title: 'Beginne ein Gespräch',
    message:
      'Tippe etwas oder halte das Mikrofon gedrückt und sprich. Alles kommt in dein Journal.',
  },
  earlier: 'Frühere im Journal ansehen',
  languageMissing: {
    title: 'Temavia übersetzt die Landessprache in {{city}} nicht',
    message: 'Wähle eine Sprache, die man dort vielleicht auch spricht.',
  },
  voice: {
    record: 'Sprache aufnehmen',
    finish: 'Beenden und übersetzen',
    hold: 'Halten',
    release: 'Loslassen',
    stop: 'Stopp',
    starting: 'Einen Moment …',
    slide: 'Zum Abbrechen wischen',
    tooShort: {
      title: 'Das war zu kurz',
      message:
        'Halte das Mikrofon beim Sprechen gedrückt, oder tippe einmal zum Starten und einmal zum Beenden.',
    },
    denied: {
      title: 'Kein Zugriff auf das Mikrofon',
      message:
        'Temavia braucht es, um Gesprochenes zu übersetzen. Du kannst weiterhin tippen.',
    },
  },
  readAloud: 'Vorlesen',
  stopReading: 'Vorlesen beenden',
  noVoice: {
    title: 'Für diese Sprache fehlt eine Offline-Stimme',
    message: 'Füge in den Einstellungen zur Sprachausgabe eine hinzu.',
  },
  fullScreen: 'Im Vollbild anzeigen',
  flip: 'Zum Gegenüber drehen',
  copy: 'Kopieren',
  copied: 'Kopiert',
  star: 'Satz merken',
  unstar: 'Satz nicht mehr merken',
  conversation: 'Gespräch',
  phrases: {
    title: 'Sätze',
    filter: 'Nach Reise filtern',
    all: 'Alle',
    none: 'Noch keine Sätze',
    noneHere: 'Hier gibt es keine Sätze',
    hint: 'Markiere eine Übersetzung mit dem Stern, dann hast du sie auch offline zur Hand.',
    start: 'Etwas übersetzen',
    showAll: 'Alle Sätze anzeigen',
  },
  conversationActions: 'Gespräch verschieben oder löschen',
};
