import type { Hints } from '../lesson';

export const de: Hints = {
  kinds: {
    museum: {
      openings: [
        'Wählen Sie einen Raum und widmen Sie ihm eine halbe Stunde.',
        'Gehen Sie einmal ohne Halt hindurch und kehren Sie zu dem zurück, was haften blieb.',
      ],
      value: 'Eine Sammlung zeigt, was eine Stadt für bewahrenswert hält.',
    },
    library: {
      openings: [
        'Fragen Sie nach der ortskundlichen Sammlung; Originale muss man oft vorbestellen.',
        'Stöbern Sie in den Regalen zur Stadt selbst.',
      ],
      value:
        'An Schriftquellen lässt sich prüfen, was die Straßen nur andeuten.',
    },
    campus: {
      openings: [
        'Gehen Sie über den öffentlichen Teil des Campus und lesen Sie die Aushänge.',
        'Beginnen Sie dort, wo sich Studierende in den Pausen treffen.',
      ],
      value:
        'An einer Universität wird an den Fragen der Stadt noch gearbeitet.',
    },
    worship: {
      openings: [
        'Verweilen Sie still und nehmen Sie Rücksicht auf Zeremonien.',
        'Folgen Sie vom Eingang an dem Weg der Gläubigen.',
      ],
      value:
        'Heilige Orte bewahren Formen und Bräuche länger als ihre Umgebung.',
    },
    landmark: {
      openings: [
        'Schauen Sie erst aus der Ferne, dann aus der Nähe.',
        'Gehen Sie einmal ganz herum, bevor Sie die Front betrachten.',
      ],
      value:
        'Ein Wahrzeichen hält fest, wie seine Erbauer gesehen werden wollten.',
    },
    street: {
      openings: [
        'Gehen Sie auf der einen Seite hin und auf der anderen zurück.',
        'Lesen Sie erst die Erdgeschosse, dann die Etagen darüber.',
      ],
      value:
        'Eine Straße versammelt viele kleine Entscheidungen, die niemand gemeinsam geplant hat.',
    },
    market: {
      openings: [
        'Drehen Sie eine ganze Runde, bevor Sie etwas kaufen.',
        'Kommen Sie früh, wenn die Stände aufgebaut werden.',
      ],
      value:
        'Ein Markt zeigt, was Menschen brauchen, schätzen und sich leisten können.',
    },
    park: {
      openings: [
        'Nehmen Sie erst den Hauptweg, dann den der Einheimischen.',
        'Suchen Sie einen Sitzplatz mit weitem Blick.',
      ],
      value:
        'Freiraum bleibt in einer Stadt nur frei, wenn ihn jemand verteidigt.',
    },
    waterside: {
      openings: [
        'Folgen Sie dem Wasser einige hundert Meter.',
        'Suchen Sie eine Stelle, von der Sie beide Ufer sehen.',
      ],
      value:
        'Das Wasser entschied, wo eine Stadt wachsen, handeln und bauen konnte.',
    },
    workshop: {
      openings: [
        'Sehen Sie nach, welche Werkstätten Besuchern offenstehen.',
        'Achten Sie mehr auf Unfertiges als auf fertige Stücke.',
      ],
      value:
        'Wo etwas hergestellt wird, sieht man neben dem Ergebnis auch die Methode.',
    },
    station: {
      openings: [
        'Stellen Sie sich an den Rand der Halle und beobachten Sie die Ankommenden.',
        'Gehen Sie erst vorn, dann hinten hinaus.',
      ],
      value:
        'Ein Bahnhof bündelt die Verbindungen einer Stadt zur übrigen Welt.',
    },
  },
  tips: {
    student: [
      'Fragen Sie überall, wo es Eintritt kostet, nach einer Ermäßigung.',
      'Halten Sie ein Detail fest, mit dem eine Hausarbeit beginnen könnte.',
      'Essen Sie mittags, wo die Studierenden essen, und tauschen Sie sich aus.',
      'Halten Sie fest, was der Tag kostet und was gratis war.',
      'Achten Sie auf Hinweise zu kostenlosen Vorträgen.',
      'Finden Sie heraus, welcher Kurs vor Ort das Thema behandelt.',
      'Machen Sie aus Ihren Notizen ein Kurzreferat.',
    ],
    researcher: [
      'Erfassen Sie jede Quelle zitierfähig.',
      'Klären Sie, welches Archiv die Akten verwahrt; oft ist eine Anmeldung nötig.',
      'Fragen Sie, wer vor Ort dazu forscht und wie man Kontakt aufnimmt.',
      'Halten Sie fest, welche Daten Ihre Beobachtung bestätigen würden.',
      'Prüfen Sie, ob ein Kolloquium dazu Gästen offensteht.',
      'Legen Sie Kriterien für eine Vergleichsstudie fest.',
      'Entwerfen Sie eine Anfrage für eine Zusammenarbeit.',
    ],
    creator: [
      'Sammeln Sie drei Farben und eine Textur im Skizzenbuch.',
      'Zeichnen Sie ein altes Detail ab, um seine Machart zu verstehen.',
      'Fragen Sie, wo die hiesigen Kreativen ihre Ateliers haben.',
      'Merken Sie sich eine Verbindung oder Oberfläche für die eigene Arbeit.',
      'Nehmen Sie eine Minute vom Klang des Ortes auf.',
      'Achten Sie auf Ausschreibungen und Residenzen.',
      'Entwerfen Sie ein Werk, das nur hier beginnen konnte.',
    ],
    lifelong: [
      'Lassen Sie sich Zeit und fragen Sie nach einer Führung.',
      'Stellen Sie das Gesehene neben das Weltgeschehen jener Jahre.',
      'Fragen Sie Kundige, was Besucher meist übersehen.',
      'Verbinden Sie es mit Ihrer eigenen Berufserfahrung.',
      'Lassen Sie sich von Einheimischen ein Buch empfehlen.',
      'Folgen Sie aus reiner Neugier einer Nebenspur.',
      'Wählen Sie Ihre nächste Lektüre für zu Hause.',
    ],
  },
};
