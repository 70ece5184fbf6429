import type { Lesson } from '../lesson';

export const de: Lesson[] = [
  {
    theme: 'Eine Hauptstadt im Raster',
    objectives: [
      'Den Plan von 794 in den heutigen Straßen lesen.',
      'Erklären, warum die Stadt von ihrer Achse nach Osten rückte.',
    ],
    reflectionPrompts: [
      'Wo hast du das alte Raster unter der modernen Stadt gespürt, und wo verschwand es?',
      'Was hat Kyoto stärker geprägt: der Plan, der Boden oder die Macht?',
    ],
    stops: [
      {
        title: 'Die Stadt, wie sie gedacht war',
        activity:
          'Suche im Modell von Heian-kyō (1:1000) die Suzaku-Allee und auf deiner Karte deren Nachfolgerin, die Senbon-Straße. Markiere das heutige Zentrum.',
        whyItMatters:
          'Heian-kyō wurde 794 nach dem Vorbild von Chang’an in zwei gleichen Hälften angelegt. Die feuchte Westhälfte füllte sich nie: eine frühe Lektion darüber, was das Gelände aus einem perfekten Plan macht.',
        questions: [
          'Welche Teile des Modells wirken leer, und welches Wasser fließt dort?',
          'Wie breit ist die Allee im Vergleich zu den Häusern an ihrem Rand?',
        ],
      },
      {
        title: 'Macht überschreibt den Plan',
        activity:
          'Geh zuerst an der Horikawa-Straße den Ostgraben entlang und vergleiche die Flucht von Mauer und Straße. Zähle drinnen die Biegungen zwischen Tor und Palast.',
        whyItMatters:
          'Die Tokugawa setzten die Burg 1603 quer über die alten Blöcke. Sie weicht etwa drei Grad vom Raster ab: Zwei Vermessungen im Abstand von acht Jahrhunderten treffen sich an einem Bordstein.',
        questions: [
          'Wo wird der Abstand zwischen Graben und Straße größer?',
          'Welche Straßen enden am Graben, und wohin fließt ihr Verkehr?',
        ],
      },
      {
        title: 'Der Rest eines Kaisergartens',
        activity:
          'Umrunde den Teich und stoppe die Zeit. Blicke dann von der Nordseite zur Burg, über Land, das einst zum Garten gehörte.',
        whyItMatters:
          'Der Garten umfasste einst acht Blöcke neben dem Palast. Die Burg nahm ihm viel Land und Quellwasser, doch der Teich bleibt einer der wenigen Fixpunkte des ersten Plans.',
        questions: [
          'Was drängt heute an die Ränder des Gartens?',
          'Wozu kommen die Menschen her, und hat er deshalb überlebt?',
        ],
      },
    ],
  },
  {
    theme: 'Wasser für eine moderne Stadt',
    objectives: [
      'Erklären, wie ein Kanal Transport, Strom und Trinkwasser lieferte.',
      'Planung durch Infrastruktur mit der gestrigen Rasterplanung vergleichen.',
    ],
    reflectionPrompts: [
      'Kyoto begegnete dem Niedergang mit Ingenieurbau. Wie sähe diese Wette heute aus?',
      'Wann wird ein Fremdkörper zum Erbe? Nimm ein Beispiel von heute.',
    ],
    stops: [
      {
        title: 'Eine Stadt setzt auf einen Kanal',
        activity:
          'Verfolge auf Plänen und Modellen den Kanal vom Biwasee zum Kamo. Liste die Nutzungen des Wassers in der Reihenfolge auf, in der sie hinzukamen.',
        whyItMatters:
          'Als der Kaiser 1869 nach Tokio zog, verlor Kyoto Einwohner und Aufgabe. Der 1890 vollendete Kanal war der Rettungsplan und trieb später Japans erste elektrische Straßenbahn an.',
        questions: [
          'Welche Nutzung kam erst während des Baus hinzu?',
          'Wie spricht die Ausstellung von den Arbeitern, wie von den Ingenieuren?',
        ],
      },
      {
        title: 'Boote, die bergauf fuhren',
        activity:
          'Steig zwischen den Schienen zum Bootswagen hinauf. Schreite die Spurweite ab und skizziere den Hang mit dem Wasserstand an beiden Enden.',
        whyItMatters:
          'Der Kanal fällt hier um etwa 36 Meter, daher fuhren die Boote auf Schienen. Dasselbe Gefälle trieb ein Kraftwerk an: Das Hindernis des einen Systems war die Ressource des anderen.',
        questions: [
          'Wohin fließt das Wasser, während die Boote die Schienen nehmen?',
          'Der Betrieb endete 1948. Wie wird das Gelände seither genutzt?',
        ],
      },
      {
        title: 'Ziegelbögen im Zen-Tempel',
        activity:
          'Betrachte die Bögen vom Hauptweg aus und steig dann zum Wasserlauf hinauf. Fotografiere eine Ansicht, in der sie stören, und eine, in der sie dazugehören.',
        whyItMatters:
          'Ein Aquädukt westlicher Bauart wurde durch einen großen Zen-Tempel geführt und steht heute selbst unter Schutz. Er stellt jede einfache Regel darüber infrage, was an einen historischen Ort passt.',
        questions: [
          'Welchen Tempelbauten weicht die Trasse aus?',
          'Würdest du den Bau genehmigen, wenn die Ziegel neu wären?',
        ],
      },
    ],
  },
  {
    theme: 'Leben im Block',
    objectives: [
      'Sehen, wie Bewohner die für den Kaiserhof angelegten Blöcke umformten.',
      'In bewohnten Straßen Erhaltung und Tourismus abwägen.',
    ],
    reflectionPrompts: [
      'Was haben Nachbarn hier erreicht, das weder Kaiser noch Ingenieur konnten?',
      'Welche Regel würdest du für diese Straßen aufstellen, und wer trüge die Kosten?',
    ],
    stops: [
      {
        title: 'Die Schule der Nachbarn',
        activity:
          'Geh durch Flure und Hof der früheren Meirin-Grundschule. Notiere, welche Räume erkennbar auch für Erwachsene gedacht waren.',
        whyItMatters:
          '1869 eröffneten Kyotos Viertel 64 Schulen, noch vor dem staatlichen Schulsystem. Die Schulbezirke ordnen das Leben bis heute, selbst wo die Schule längst anders genutzt wird.',
        questions: [
          'Woran zeigt der Bau den Reichtum der Stoffhändler ringsum?',
          'Was musste sich ändern, damit aus Klassenzimmern Ateliers wurden?',
        ],
      },
      {
        title: 'Eine Gasse mitten hindurch',
        activity:
          'Folge der Gasse von der Shijō-Straße um ihre Ecken bis zur Ayanokōji und schreite drei Hausfronten ab. Hier wohnen Menschen: Sei leise und frag vor dem Fotografieren.',
        whyItMatters:
          'Bei Blöcken von etwa 120 Metern Seitenlänge blieb die Mitte unerreichbar. Gassen wie diese erschlossen sie und erzwingen heute eine schwere Wahl zwischen Holzbauten und Brandschutz.',
        questions: [
          'Nach wie vielen Schritten verklingt der Verkehr der Shijō-Straße?',
          'Welche Vorkehrungen gegen Feuer entdeckst du?',
        ],
      },
      {
        title: 'Ein Markt auf kaltem Wasser',
        activity:
          'Geh einmal durch die ganze Passage. Zähle auf dem Rückweg, wie viele Läden Zutaten und wie viele Snacks für Besucher verkaufen.',
        whyItMatters:
          'Kühles Grundwasser ließ Händler hier lange vor dem Kühlschrank Fisch lagern. Die Straße behielt ihre Form, doch der Handel wandelte sich, was keine Bauvorschrift verhindert.',
        questions: [
          'Wo könnten Nachbarn noch für das Abendessen einkaufen?',
          'Wie kommen Lieferungen durch eine so enge Straße?',
        ],
      },
      {
        title: 'Regeln für eine enge Straße',
        activity:
          'Geh in der Dämmerung durch die Gasse und achte auf Schilder und Traufen. Betrachte dieselben Häuser dann vom anderen Ufer.',
        whyItMatters:
          'Der Streifen entstand, als der Kamo um 1670 eingedeicht wurde. Der örtliche Verein hat seither kleinere Schilder und Erdkabel durchgesetzt: Planung von unten.',
        questions: [
          'Was fehlt über dir, verglichen mit den Nachbarstraßen?',
          'Wo endet auf der Flussseite der private Raum?',
        ],
      },
    ],
  },
];
