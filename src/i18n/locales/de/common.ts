export const common = {
  appName: 'Temavia',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  delete: 'Löschen',
  retry: 'Erneut versuchen',
  more: 'Weitere Aktionen',
  loading: 'Wird geladen',
  openSettings: 'Einstellungen öffnen',
  today: 'Heute',
  unfiled: 'Nicht zugeordnet',
  day: 'Tag {{number}}',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  itemCount_one: '{{count, number}} Eintrag',
  itemCount_other: '{{count, number}} Einträge',
  stopProgress_one: '{{visited}}/{{count}} Station',
  stopProgress_other: '{{visited}}/{{count}} Stationen',
  characters: {
    used: '{{used, number}} / {{limit, number}}',
    over_one: '{{count, number}} Zeichen zu viel',
    over_other: '{{count, number}} Zeichen zu viel',
  },
  tabs: {
    Library: 'Bibliothek',
    Translate: 'Übersetzen',
    Camera: 'Kamera',
    Settings: 'Einstellungen',
  },
  status: {
    generating: 'Wird erstellt',
    partial: 'Unvollständig',
    active: 'Aktiv',
    completed: 'Abgeschlossen',
  },
  uiLang: 'App-Sprache',
  nativeLang: 'Antworten auf',
  learnerProfile: 'Lernprofil',
  profile: {
    student: {
      name: 'Im Studium',
      hint: 'Campusleben, kleines Budget',
    },
    researcher: {
      name: 'In Forschung oder Beruf',
      hint: 'Labore, Archive und Vorträge',
    },
    creator: {
      name: 'Kreativ tätig',
      hint: 'Ateliers und offene Werkstätten',
    },
    lifelong: {
      name: 'Lebenslang lernend',
      hint: 'Hintergründe und Weitblick',
    },
  },
  savingTo: 'Ablage: {{name}}',
  saveTo: 'Ablegen unter',
  calendar: {
    title: 'Startdatum',
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
  },
  failure: {
    offline: 'Verbindung erforderlich',
    timeout: 'Die Antwort hat zu lange gedauert. Versuch es erneut.',
    refused: 'Diese Anfrage konnte nicht beantwortet werden',
    busy: 'Der Dienst ist ausgelastet. Versuch es in einer Minute erneut.',
    rateLimited: 'Zu viele Anfragen aus diesem Netz. Versuch es später erneut.',
    budgetSpent:
      'Der Dienst hat sein Tageslimit erreicht. Versuch es morgen erneut.',
    unavailable:
      'Der Dienst hat keine brauchbare Antwort geliefert. Versuch es erneut.',
    invalid:
      'Der Dienst konnte die Anfrage nicht lesen. Prüfe sie und versuch es erneut.',
    tooLarge: 'Das ist zu groß zum Senden.',
    noSpeech: 'Es war nichts zu hören. Sprich näher am Mikrofon.',
    speechUnavailable:
      'Spracheingabe ist nicht verfügbar. Du kannst weiterhin tippen.',
    storageFull: 'Der Speicher ist voll. Gib Platz frei und versuch es erneut.',
    storageFailed:
      'Auf den Speicher konnte nicht zugegriffen werden. Versuch es erneut.',
    storageNewer:
      'Sie stammt aus einer neueren Version von Temavia. Aktualisiere die App.',
    eraseUnfinished:
      'Ein Teil deiner Daten ist vielleicht noch auf diesem Gerät. Versuch es erneut.',
    unexpected: 'Das hat nicht geklappt. Versuch es erneut.',
  },
  readFailed: 'Laden fehlgeschlagen',
  gone: {
    title: 'Das gibt es nicht mehr',
    message: 'Es wurde von diesem Gerät gelöscht.',
  },
  launchFailed: 'Deine Bibliothek lässt sich nicht öffnen',
  nothingDeleted: 'Es wurde nichts gelöscht.',
  crashed: 'Etwas ist schiefgelaufen',
};
