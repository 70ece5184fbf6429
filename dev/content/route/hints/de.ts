import type { Hints } from '../lesson';

export const de: Hints = {
  kinds: {
    museum: {
      openings: [
        'Wähle einen Raum und widme ihm eine halbe Stunde.',
        'Geh einmal ohne Halt hindurch und kehre zu dem zurück, was haften blieb.',
      ],
      value: 'Eine Sammlung zeigt, was eine Stadt für bewahrenswert hält.',
    },
    library: {
      openings: [
        'Frag nach der Sammlung zur Stadtgeschichte; Originale muss man oft vorbestellen.',
        'Stöbere in den Regalen zur Stadt selbst.',
      ],
      value:
        'An Schriftquellen lässt sich prüfen, was die Straßen nur andeuten.',
    },
    campus: {
      openings: [
        'Geh über den öffentlichen Teil des Campus und lies die Aushänge.',
        'Beginne dort, wo sich Studierende in den Pausen treffen.',
      ],
      value:
        'An einer Universität wird an den Fragen der Stadt noch gearbeitet.',
    },
    worship: {
      openings: [
        'Verweile still und nimm Rücksicht auf Zeremonien.',
        'Folge vom Eingang an dem Weg der Gläubigen.',
      ],
      value:
        'Heilige Orte bewahren Formen und Bräuche länger als ihre Umgebung.',
    },
    landmark: {
      openings: [
        'Schau erst aus der Ferne, dann aus der Nähe.',
        'Geh einmal ganz herum, bevor du die Front betrachtest.',
      ],
      value:
        'Ein Wahrzeichen hält fest, wie seine Erbauer gesehen werden wollten.',
    },
    street: {
      openings: [
        'Geh auf der einen Seite hin und auf der anderen zurück.',
        'Lies erst die Erdgeschosse, dann die Etagen darüber.',
      ],
      value:
        'Eine Straße versammelt viele kleine Entscheidungen, die niemand gemeinsam geplant hat.',
    },
    market: {
      openings: [
        'Dreh eine ganze Runde, bevor du etwas kaufst.',
        'Komm früh, wenn die Stände aufgebaut werden.',
      ],
      value:
        'Ein Markt zeigt, was Menschen brauchen, schätzen und sich leisten können.',
    },
    park: {
      openings: [
        'Nimm erst den Hauptweg, dann den der Einheimischen.',
        'Suche einen Sitzplatz mit weitem Blick.',
      ],
      value:
        'Freiraum bleibt in einer Stadt nur frei, wenn ihn jemand verteidigt.',
    },
    waterside: {
      openings: [
        'Folge dem Wasser einige hundert Meter.',
        'Suche eine Stelle, von der aus du beide Ufer siehst.',
      ],
      value:
        'Das Wasser entschied, wo eine Stadt wachsen, handeln und bauen konnte.',
    },
    workshop: {
      openings: [
        'Sieh nach, welche Werkstätten Besuchern offenstehen.',
        'Achte mehr auf Unfertiges als auf fertige Stücke.',
      ],
      value:
        'Wo etwas hergestellt wird, sieht man neben dem Ergebnis auch die Methode.',
    },
    station: {
      openings: [
        'Stell dich an den Rand der Halle und beobachte die Ankommenden.',
        'Geh erst vorn, dann hinten hinaus.',
      ],
      value:
        'Ein Bahnhof bündelt die Verbindungen einer Stadt zur übrigen Welt.',
    },
  },
  tips: {
    student: [
      'Frag überall, wo es Eintritt kostet, nach einer Ermäßigung.',
      'Halte ein Detail fest, mit dem eine Hausarbeit beginnen könnte.',
      'Iss mittags, wo die Studierenden essen, und tausch dich aus.',
      'Halte fest, was der Tag kostet und was gratis war.',
      'Achte auf Hinweise zu kostenlosen Vorträgen.',
      'Finde heraus, welcher Kurs vor Ort das Thema behandelt.',
      'Mach aus deinen Notizen ein Kurzreferat.',
    ],
    researcher: [
      'Erfasse jede Quelle zitierfähig.',
      'Kläre, welches Archiv die Akten verwahrt; oft ist eine Anmeldung nötig.',
      'Frag, wer vor Ort dazu forscht und wie man Kontakt aufnimmt.',
      'Halte fest, welche Daten deine Beobachtung bestätigen würden.',
      'Prüfe, ob ein Kolloquium dazu Gästen offensteht.',
      'Lege Kriterien für eine Vergleichsstudie fest.',
      'Entwirf eine Anfrage für eine Zusammenarbeit.',
    ],
    creator: [
      'Sammle drei Farben und eine Textur im Skizzenbuch.',
      'Zeichne ein altes Detail ab, um seine Machart zu verstehen.',
      'Frag, wo die hiesigen Kreativen ihre Ateliers haben.',
      'Merk dir eine Verbindung oder Oberfläche für die eigene Arbeit.',
      'Nimm eine Minute vom Klang des Ortes auf.',
      'Achte auf Ausschreibungen und Residenzen.',
      'Entwirf ein Werk, das nur hier beginnen konnte.',
    ],
    lifelong: [
      'Lass dir Zeit und frag nach einer Führung.',
      'Stell das Gesehene neben das Weltgeschehen jener Jahre.',
      'Frag Ortskundige, was Besucher meist übersehen.',
      'Verbinde es mit deiner eigenen Berufserfahrung.',
      'Lass dir von Einheimischen ein Buch empfehlen.',
      'Folge aus reiner Neugier einer Nebenspur.',
      'Wähle deine nächste Lektüre für zu Hause.',
    ],
  },
};
