import type { Course } from '../lesson';

export const de: Course = ({ city, topic }) => [
  {
    theme: 'Erste Orientierung',
    objectives: [
      `Herausfinden, wo das Thema ${topic} in ${city} sichtbar wird.`,
      'Drei Annahmen notieren, die Sie unterwegs prüfen wollen.',
    ],
    reflectionPrompts: [
      'Was hatten Sie erwartet, und was haben Sie stattdessen gefunden?',
      'Welches Detail von heute würden Sie zuerst zeigen, und warum?',
    ],
    stops: [
      {
        title: 'Mit dem Befund beginnen',
        activity:
          'Notieren Sie fünf sichtbare Dinge, die Ihr Thema berühren, noch ohne sie zu erklären.',
        whyItMatters: `An dieser schlichten Liste können Sie später Ihre Ideen zum Thema ${topic} prüfen.`,
        questions: [
          'Was ist Ihnen erst nach zehn Minuten aufgefallen?',
          'Welcher Punkt Ihrer Liste wäre auf keinem Foto zu sehen?',
        ],
      },
      {
        title: 'Wer erzählt?',
        activity:
          'Suchen Sie eine Tafel, notieren Sie, von wem sie stammt, und schreiben Sie sie aus anderer Sicht neu.',
        whyItMatters: `Auch was ${city} über das Thema ${topic} erzählt, ist ein Befund.`,
        questions: [
          'Wessen Stimme fehlt auf den Tafeln?',
          'Was zeigt der Ort, was die Tafeln nicht sagen?',
        ],
      },
      {
        title: 'Maß nehmen',
        activity:
          'Schreiten Sie einen Raum ab und zeichnen Sie einen groben Grundriss.',
        whyItMatters: `Größen und Abstände verraten Prioritäten, die Bücher zum Thema ${topic} übergehen.`,
        questions: [
          'Was hat den meisten Platz bekommen?',
          'Was ist größer oder kleiner als gedacht?',
        ],
      },
    ],
  },
  {
    theme: 'Wie es dazu kam',
    objectives: [
      `Nachzeichnen, wie das Thema ${topic} in ${city} Gestalt annahm.`,
      'Die gestrigen Annahmen an älteren Spuren prüfen.',
    ],
    reflectionPrompts: [
      'Welche frühere Entscheidung prägt noch, was Sie heute gesehen haben?',
      'Was ist verschwunden, und woran haben Sie es erkannt?',
    ],
    stops: [
      {
        title: 'Die älteste Spur',
        activity:
          'Suchen Sie das Älteste, das Sie datieren können, und notieren Sie Ihr Vorgehen.',
        whyItMatters: `Die Anfänge setzten den Rahmen, in dem sich das Thema ${topic} später entwickelte.`,
        questions: [
          'Worauf stützt sich Ihre Datierung?',
          'Warum blieb gerade dies erhalten?',
        ],
      },
      {
        title: 'Nähte und Reparaturen',
        activity:
          'Fotografieren Sie drei Stellen, an denen Alt auf Neu trifft.',
        whyItMatters:
          'Jeder Umbau markiert einen Moment, in dem sich Bedürfnisse änderten.',
        questions: [
          'Welche Änderung kam zuerst, und woran sieht man das?',
          'Wird die Reparatur versteckt oder gezeigt?',
        ],
      },
      {
        title: 'Damals und heute',
        activity:
          'Suchen Sie ein altes Bild des Ortes und stellen Sie sich an denselben Punkt.',
        whyItMatters: `Zwei Ansichten vom selben Punkt trennen beim Thema ${topic} das Bleibende von der Mode.`,
        questions: [
          'Was steht noch genau an seinem Platz?',
          'Wer würde vermissen, was fehlt?',
        ],
      },
    ],
  },
  {
    theme: 'Die Menschen dahinter',
    objectives: [
      `Erfahren, was das Thema ${topic} für die Menschen vor Ort bedeutet.`,
      'Ihre Berichte mit der gestern erkundeten Geschichte vergleichen.',
    ],
    reflectionPrompts: [
      'Was hat Ihnen jemand erzählt, das auf keiner Tafel steht?',
      'Wessen Arbeit hatten Sie bis heute übersehen?',
    ],
    stops: [
      {
        title: 'Hinter den Kulissen',
        activity:
          'Notieren Sie jede Arbeit, die um Sie herum getan wird, auch die unscheinbare.',
        whyItMatters: `In der täglichen Arbeit steckt Wissen zum Thema ${topic}, das selten aufgeschrieben wird.`,
        questions: [
          'Welche Tätigkeit würde man zuerst vermissen?',
          'Welche Werkzeuge sind am stärksten abgenutzt?',
        ],
      },
      {
        title: 'Stammgäste und Besucher',
        activity:
          'Zählen Sie zehn Minuten lang, wer bleibt und wer nur vorbeigeht.',
        whyItMatters: 'Ein Ort wird oft anders genutzt als geplant.',
        questions: [
          'Woran unterscheiden Sie Stammgäste von Besuchern?',
          'Wer fehlt hier ganz?',
        ],
      },
      {
        title: 'Eine gute Frage',
        activity:
          'Fragen Sie jemanden, der Zeit hat, was sich seit dem ersten Besuch verändert hat.',
        whyItMatters: `Ein Bericht aus erster Hand kann die offizielle Erzählung zum Thema ${topic} erschüttern.`,
        questions: [
          'Was wurde zuerst genannt?',
          'Sehen Sie eine Spur der beschriebenen Veränderung?',
        ],
      },
      {
        title: 'Ungeschriebene Regeln',
        activity:
          'Notieren Sie drei Regeln, die alle befolgen, obwohl sie nirgends stehen.',
        whyItMatters: `Gewohnheiten zeigen, was man in ${city} für selbstverständlich hält.`,
        questions: [
          'Wie lernen Neulinge, was hier zu tun ist?',
          'Was geschieht, wenn jemand es falsch macht?',
        ],
      },
    ],
  },
  {
    theme: 'Wie es funktioniert',
    objectives: [
      `Material, Geld und Regeln hinter dem Thema ${topic} erkennen.`,
      'Die drei heutigen Orte in einem Schaubild verbinden.',
    ],
    reflectionPrompts: [
      'Welche verborgene Abhängigkeit hat Sie am meisten überrascht?',
      'Wo ist das System am anfälligsten?',
    ],
    stops: [
      {
        title: 'Einem Material folgen',
        activity:
          'Wählen Sie ein Material und finden Sie heraus, woher es stammt.',
        whyItMatters: `Materialien verbinden das Thema ${topic} mit Handel, Handwerk und Landschaft weit vor der Stadt.`,
        questions: [
          'Wo ist es abgenutzt, wo hat es gehalten?',
          'Was würde man heute stattdessen verwenden?',
        ],
      },
      {
        title: 'Wer zahlt?',
        activity:
          'Suchen Sie nach Namen von Eigentümern, Stiftern und Sponsoren sowie nach Preisen.',
        whyItMatters: `Das Geld entscheidet, welche Ideen zum Thema ${topic} verwirklicht werden.`,
        questions: [
          'Wessen Name fällt am meisten auf?',
          'Wo sieht man, dass das Geld knapp wurde?',
        ],
      },
      {
        title: 'Hinein und hinaus',
        activity:
          'Verfolgen Sie, wie Menschen, Waren und Abfall kommen und gehen.',
        whyItMatters:
          'Ströme legen Verbindungen offen, die ein Standbild verbirgt.',
        questions: [
          'Wo staut oder stapelt sich etwas?',
          'Welcher Weg bleibt den Blicken entzogen?',
        ],
      },
    ],
  },
  {
    theme: 'Streitpunkte',
    objectives: [
      `Einen aktuellen Streit zum Thema ${topic} in ${city} finden.`,
      'Jede Seite so darstellen, dass ihre Anhänger zustimmen würden.',
    ],
    reflectionPrompts: [
      'Welche Ansicht fiel Ihnen am schwersten, und was ist richtig an ihr?',
      'Welcher Beleg würde Sie umstimmen?',
    ],
    stops: [
      {
        title: 'Erhalten oder ersetzt',
        activity:
          'Wählen Sie etwas, das geschützt wurde, und etwas, das ersetzt wurde.',
        whyItMatters: `Wer bewahrt, urteilt darüber, was beim Thema ${topic} zählt.`,
        questions: [
          'Wie wird der Schutz begründet?',
          'Hätten Sie angesichts beider ebenso entschieden?',
        ],
      },
      {
        title: 'Ränder und Schwellen',
        activity:
          'Gehen Sie die Grenze ab und markieren Sie, wo sich der Zugang ändert.',
        whyItMatters: 'Grenzen zeigen, für wen ein Ort gedacht ist.',
        questions: [
          'Wo glauben Sie zum ersten Mal, eine Erlaubnis zu brauchen?',
          'Wäre Ihr Weg auch im Rollstuhl möglich?',
        ],
      },
      {
        title: 'Konkurrierende Nutzungen',
        activity:
          'Beobachten Sie eine Stelle, die zwei Gruppen verschieden nutzen wollen.',
        whyItMatters: `Kleine Reibungen machen die großen Debatten zum Thema ${topic} sichtbar.`,
        questions: [
          'Wer weicht wem aus?',
          'Was wurde ergänzt, um Streit zu vermeiden?',
        ],
      },
      {
        title: 'Das Gegenbeispiel',
        activity:
          'Suchen Sie etwas, das Ihrer bisher besten Idee widerspricht.',
        whyItMatters: `Eine Idee zum Thema ${topic} taugt nur, wenn sie einen unbequemen Fall übersteht.`,
        questions: [
          'Was passt hier nicht zu Ihrer Erklärung?',
          'Ist es eine Ausnahme oder Zeichen eines anderen Musters?',
        ],
      },
    ],
  },
  {
    theme: 'Der weitere Blick',
    objectives: [
      `Beim Thema ${topic} das Örtliche vom Allgemeinen trennen.`,
      'Die heutigen Orte mit einem vertrauten Ort vergleichen.',
    ],
    reflectionPrompts: [
      'Was könnte Ihre Stadt vom heutigen Tag lernen?',
      'Was würde einen Umzug an einen anderen Ort nicht überstehen?',
    ],
    stops: [
      {
        title: 'Geliehene Ideen',
        activity:
          'Finden Sie eine Form, ein Wort oder eine Technik von anderswo.',
        whyItMatters: `Entlehnungen ordnen ${city} in die größere Geschichte des Themas ${topic} ein.`,
        questions: [
          'Was wurde verändert, damit es hierher passt?',
          'Wird die Herkunft irgendwo genannt?',
        ],
      },
      {
        title: 'Nur hier',
        activity:
          'Notieren Sie drei Dinge, die von Klima, Boden oder Sprache abhängen.',
        whyItMatters: `Örtliche Bedingungen erklären, warum das Thema ${topic} in jeder Stadt anders aussieht.`,
        questions: [
          'Was hören oder riechen Sie, das es zu Hause nicht gibt?',
          'Wie funktioniert dieser Ort zu einer anderen Jahreszeit?',
        ],
      },
      {
        title: 'Ein Zwilling daheim',
        activity:
          'Denken Sie an das nächste Gegenstück zu Hause und listen Sie die Unterschiede auf.',
        whyItMatters: `Der Vergleich macht aus Eindrücken zum Thema ${topic} prüfbare Aussagen.`,
        questions: [
          'Welcher Unterschied fällt Ihnen zuerst auf?',
          'Welches Problem mussten beide Orte lösen?',
        ],
      },
    ],
  },
  {
    theme: 'Was als Nächstes kommt',
    objectives: [
      `Einschätzen, wohin sich das Thema ${topic} in ${city} entwickelt.`,
      'Die Woche in einer These und einer offenen Frage bündeln.',
    ],
    reflectionPrompts: [
      'Wie würden Sie Ihr Thema jetzt Freunden erklären?',
      'Welche Frage nehmen Sie in die nächste Stadt mit?',
    ],
    stops: [
      {
        title: 'Zeichen des Wandels',
        activity: 'Suchen Sie, was ganz neu, vorläufig oder noch im Bau ist.',
        whyItMatters: `Versuche deuten die Zukunft des Themas ${topic} früher an als jeder Bericht.`,
        questions: [
          'Was wird hier ausprobiert?',
          'Woran würde man den Erfolg erkennen?',
        ],
      },
      {
        title: 'In fünfzig Jahren',
        activity:
          'Skizzieren Sie eine Ansicht so, wie Sie sie in fünfzig Jahren erwarten.',
        whyItMatters:
          'Eine Prognose zwingt Sie zu sagen, welche Kräfte am meisten zählen.',
        questions: [
          'Was wirkt schon heute überlastet?',
          'Wofür würden die Menschen kämpfen?',
        ],
      },
      {
        title: 'In eigenen Worten',
        activity:
          'Nehmen Sie die Liste vom ersten Tag und ergänzen Sie sie in hundert Wörtern.',
        whyItMatters: `Wer das Thema ${topic} in eigene Worte fasst, merkt, was wirklich hängen geblieben ist.`,
        questions: [
          'Was sehen Sie hier, das Ihnen am ersten Tag entgangen wäre?',
          'Was können Sie noch immer nicht erklären?',
        ],
      },
    ],
  },
];
