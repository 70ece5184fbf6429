export const camera = {
  defaultQuestion: 'Was sehe ich hier?',
  question: 'Deine Frage',
  shutter: 'Fotografieren und fragen',
  preview: 'Kameravorschau',
  torch: 'Licht',
  zoomFactor: '{{zoom, number}}×',
  zoom: 'Zoom {{zoom, number}}×',
  offline: 'Offline: Fotos behalten, später fragen',
  leaveStop: 'Nicht an dieser Station: {{place}}',
  script: {
    title: 'Schrift des Textes',
    latin: 'Lateinische Schrift',
    chinese: 'Chinesisch',
    japanese: 'Japanisch',
    korean: 'Koreanisch',
    latinHint: 'Deutsch, Englisch, Französisch, Spanisch und mehr',
  },
  step: {
    preparing: 'Foto vorbereiten',
    reading: 'Text auf diesem Gerät lesen',
    asking: 'KI fragen',
  },
  textRead: 'Erkannter Text',
  noText: 'Kein Text erkannt',
  context: 'Kontext',
  period: 'Epoche',
  significance: 'Bedeutung',
  photo: 'Foto',
  openPhoto: 'Foto im Vollbild anzeigen',
  magnify: 'Vergrößern oder verkleinern',
  savedTo: 'Abgelegt unter „{{name}}“',
  keep: 'Foto behalten, später fragen',
  kept: 'Das Foto wartet in deinem Journal. Gesendet wird es erst, wenn du fragst.',
  followUp: 'Weiter nachfragen',
  send: 'Frage senden',
  discard: 'Verwerfen',
  discardPhoto: {
    title: 'Dieses Foto verwerfen?',
    message: 'Es ist noch nicht in deinem Journal gespeichert.',
  },
  discardQuestion: {
    title: 'Deine Frage verwerfen?',
    message: 'Was du getippt hast, ist weder beantwortet noch gespeichert.',
  },
  continue: 'Weiter',
  askAgain: 'Zugriff erneut anfragen',
  obstacle: {
    askable: {
      title: 'Frag nach dem, was du siehst',
      message:
        'Richte die Kamera auf eine Tafel, ein Exponat oder ein Gebäude und erfahre Kontext, Epoche und Bedeutung. Ein Foto wird nur gesendet, wenn du auslöst oder nachfragst.',
    },
    denied: {
      title: 'Zugriff auf die Kamera abgelehnt',
      message:
        'Temavia braucht die Kamera, um zu fotografieren, wonach du fragst. Du kannst den Zugriff hier oder in den Einstellungen erlauben.',
    },
    blocked: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Temavia braucht die Kamera, um zu fotografieren, wonach du fragst. Erlaube den Zugriff in den Einstellungen. Danach startet hier die Vorschau.',
    },
    unavailable: {
      title: 'Keine Kamera gefunden',
      message:
        'Dieses Gerät hat keine Kamera, die Temavia nutzen kann. Den Text eines Schilds kannst du unter „Übersetzen“ eintippen.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message:
        'Vielleicht nutzt eine andere App sie gerade. Schließe diese App und versuch es erneut.',
    },
  },
  openTranslate: '„Übersetzen“ öffnen',
};
