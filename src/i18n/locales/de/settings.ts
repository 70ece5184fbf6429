export const settings = {
  sections: {
    learning: 'Lernen',
    data: 'Deine Daten',
    privacy: 'Datenschutz',
  },
  size: {
    kb: '{{size, number}} KB',
    mb: '{{size, number}} MB',
    gb: '{{size, number}} GB',
  },
  storage: {
    title: 'Belegter Speicher',
    photos: 'Fotos {{size}}',
    rest: 'Routen und Notizen {{size}}',
  },
  keepOpen: 'Lass Temavia geöffnet, bis alles fertig ist.',
  backup: {
    action: 'In Datei sichern',
    running: 'Wird gesichert …',
    empty: 'Es gibt noch nichts zu sichern.',
    failed: 'Sichern nicht möglich',
    oversized:
      'Deine Bibliothek ist zu groß für eine Sicherung. Exportiere und lösche ein paar Reisen und versuch es dann erneut.',
    limits:
      'Eine Sicherung fasst bis zu {{total}}, davon höchstens {{rows}} Text und {{entry}} pro Foto.',
  },
  restore: {
    action: 'Sicherung laden',
    running: 'Sicherung wird geladen …',
    done: 'Sicherung geladen',
    changed: 'Neu oder aktualisiert:',
    count: {
      journeys_one: '{{count, number}} Reise',
      journeys_other: '{{count, number}} Reisen',
      notes_one: '{{count, number}} Notiz oder Reflexion',
      notes_other: '{{count, number}} Notizen und Reflexionen',
      translations_one: '{{count, number}} Übersetzung',
      translations_other: '{{count, number}} Übersetzungen',
      photos_one: '{{count, number}} Foto',
      photos_other: '{{count, number}} Fotos',
    },
    nothingNew: {
      title: 'Alles schon da',
      message:
        'Alles aus dieser Sicherung ist schon auf diesem Gerät, im selben oder einem neueren Stand.',
    },
    failed: 'Laden nicht möglich',
    untouched: 'Deine Bibliothek ist unverändert.',
    problem: {
      foreign:
        'Diese Datei ist keine Sicherung von Temavia. Suche eine ZIP-Datei, deren Name mit Temavia beginnt.',
      truncated:
        'Das Ende dieser Datei fehlt. Kopiere sie erneut oder lade sie neu herunter.',
      damaged:
        'Diese Sicherung ist beschädigt. Versuch es mit einer anderen Kopie.',
      newer:
        'Diese Sicherung stammt aus einer neueren Version von Temavia. Aktualisiere die App und versuch es erneut.',
      unsafePath:
        'Diese Datei nennt einen Pfad außerhalb der Sicherung und lässt sich nicht gefahrlos öffnen.',
      oversized: 'Diese Datei ist zu groß.',
      repacked:
        'Diese ZIP-Datei hat ein Passwort oder ist so gepackt, dass Temavia sie nicht lesen kann. Nimm das Original der Sicherung.',
    },
  },
  erase: {
    action: 'Alle Daten löschen',
    first: {
      title: 'Alle Daten löschen?',
      message:
        'Damit entfernst du alle Reisen, Notizen, Übersetzungen, Fotos, Berichte und Einstellungen von diesem Gerät. Sichere sie vorher in einer Datei, wenn du sie behalten willst.',
      confirm: 'Weiter',
    },
    second: {
      title: 'Das ist endgültig',
      message:
        'Es gibt kein Konto und keine Kopie in der Cloud. Nur eine Sicherung, die du woanders abgelegt hast, bringt deine Bibliothek zurück.',
      confirm: 'Alles löschen',
    },
    running: 'Wird gelöscht …',
    done: 'Alle Daten gelöscht',
    failed: {
      title: 'Noch nicht alles gelöscht',
      message:
        'Ein Teil deiner Daten ist vielleicht noch auf diesem Gerät. Wenn du Temavia schließt, wird der Rest beim nächsten Start gelöscht.',
    },
  },
  promises: {
    noAccounts:
      'Kein Konto, kein Tracking, keine Werbung. Daten werden weder verkauft noch weitergegeben.',
    onDevice: 'Alle deine Daten liegen auf diesem Gerät.',
    onlyWhenAsked: 'Die KI arbeitet nur, wenn du sie fragst.',
  },
  privacy: {
    title: 'Was jede Aktion sendet',
    intro:
      'Temavia sendet nichts, bis du eine Aktion antippst oder eine Stadt eingibst. Hier ist die ganze Liste.',
    actionsHeading: 'Deine Aktionen',
    partiesHeading: 'Die Empfänger',
    sentTo: 'Empfänger',
    actions: {
      city: {
        name: 'Stadt eingeben',
        sends:
          'Deine bisherige Eingabe und deine Sprache, um Städte vorzuschlagen. Ohne KI.',
      },
      route: {
        name: 'Route erstellen oder fortsetzen',
        sends:
          'Stadt, Thema, Reisedaten, Lernprofil, Sprache der Antworten und mitgenommene Fragen. Beim Fortsetzen auch die Tage, die schon da sind.',
      },
      pin: {
        name: 'Eigene Station hinzufügen',
        sends:
          'Der Name des Ortes und das Stadtgebiet, um ihn auf der Karte zu finden. Ohne KI.',
      },
      translate: {
        name: 'Übersetzen',
        sends:
          'Der Text und seine beiden Sprachen. Gesprochenes wird möglichst auf dem Gerät zu Text. Sonst wird die Aufnahme gesendet und dann gelöscht.',
      },
      photo: {
        name: 'Fotofrage stellen',
        sends:
          'Das Foto ohne Metadaten, der erkannte Text, deine Frage, frühere Fragen und Antworten dazu und die Sprache. Auf einer Reise auch Stadt, Thema und Station.',
      },
      report: {
        name: 'Bericht erstellen',
        sends:
          'Stadt, Thema, Sprache, Lernziele, besuchte Stationen und der Text der letzten {{items}} Einträge im Journal. Keine Fotos.',
      },
      map: {
        name: 'Karte öffnen',
        sends:
          'Der Ausschnitt, den du ansiehst. Öffnest du eine Station in deiner Karten-App, erhält sie diesen Ort. Temavia fragt nie nach deinem Standort.',
      },
      share: {
        name: 'Exportieren oder sichern',
        sends:
          'Eine Datei, die nur dorthin geht, wohin du sie schickst. Sie hat kein Passwort, also bewahre sie gut auf.',
      },
    },
    parties: {
      server: {
        name: 'Unser Server',
        role: 'Beantwortet jede Anfrage und behält nichts von ihrem Inhalt. Gegen Missbrauch zählt er Anfragen unter einem Code aus deiner IP-Adresse, der täglich wechselt.',
      },
      ai: {
        name: 'KI-Anbieter',
        role: 'Schreibt Routen, Übersetzungen, Antworten und Berichte. Unser Server gibt ihm den Inhalt, aber nicht deine IP-Adresse. Wie lange er Anfragen behält, regeln seine Bedingungen.',
      },
      maps: {
        name: 'Google Maps',
        role: 'Zeichnet die Karte, sobald du sie öffnest. Google sieht dann deine IP-Adresse und Angaben zum Gerät, nach seinen eigenen Regeln zum Datenschutz.',
      },
      textReader: {
        name: 'Google ML Kit',
        role: 'Liest den Text in deinen Fotos auf dem Gerät und sendet weder Text noch Fotos. Die einzige Ausnahme: Es kann von sich aus Nutzungsdaten an Google senden. Unter Android lassen wir den Teil weg, der sie hochlädt. Unter iOS lässt es sich nicht abschalten.',
      },
    },
  },
  about: {
    title: 'Über Temavia',
    version: 'Version {{version}}',
    caution:
      'Routen, Übersetzungen, Antworten und Berichte schreibt eine KI, und sie kann sich irren. Prüfe Öffnungszeiten und Zugang, bevor du losgehst.',
    places: 'Ortsdaten',
    font: 'Schrift',
    credits: {
      geoNames: 'Städte und Orte, gefiltert und aufbereitet\nCC BY 4.0',
      openStreetMap: '© OpenStreetMap-Mitwirkende\nOpen Database License',
      pretendard: '© Kil Hyung-jin\nSIL Open Font License 1.1',
    },
  },
  understood: 'OK',
};
