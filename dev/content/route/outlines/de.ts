import type { Outlines } from '../lesson';

export const de: Outlines = ({ city, topic }) => [
  [
    {
      theme: 'Erste Orientierung',
      objectives: [
        `Herausfinden, wo das Thema ${topic} in ${city} sichtbar wird.`,
        'Drei Annahmen notieren, die du unterwegs prüfen willst.',
      ],
      reflectionPrompts: [
        'Was hattest du erwartet, und was hast du stattdessen gefunden?',
        'Welches Detail von heute würdest du zuerst zeigen, und warum?',
      ],
    },
    {
      theme: 'Wie es dazu kam',
      objectives: [
        `Nachzeichnen, wie das Thema ${topic} in ${city} Gestalt annahm.`,
        'Die gestrigen Annahmen an älteren Spuren prüfen.',
      ],
      reflectionPrompts: [
        'Welche frühere Entscheidung prägt noch, was du heute gesehen hast?',
        'Was ist verschwunden, und woran hast du es erkannt?',
      ],
    },
    {
      theme: 'Die Menschen dahinter',
      objectives: [
        `Erfahren, was das Thema ${topic} für die Menschen vor Ort bedeutet.`,
        'Das Gehörte mit der gestern erkundeten Geschichte vergleichen.',
      ],
      reflectionPrompts: [
        'Was hat dir jemand erzählt, das auf keiner Tafel steht?',
        'Wessen Arbeit hattest du bis heute übersehen?',
      ],
    },
    {
      theme: 'Wie es funktioniert',
      objectives: [
        `Material, Geld und Regeln hinter dem Thema ${topic} erkennen.`,
        'Die drei heutigen Orte in einem Schaubild verbinden.',
      ],
      reflectionPrompts: [
        'Welche verborgene Abhängigkeit hat dich am meisten überrascht?',
        'Wo ist das System am anfälligsten?',
      ],
    },
    {
      theme: 'Streitpunkte',
      objectives: [
        `Einen aktuellen Streit zum Thema ${topic} in ${city} finden.`,
        'Jede Seite so darstellen, dass ihre Anhänger zustimmen würden.',
      ],
      reflectionPrompts: [
        'Welche Ansicht lag dir am fernsten, und was spricht für sie?',
        'Welcher Beleg würde dich umstimmen?',
      ],
    },
    {
      theme: 'Über den Tellerrand',
      objectives: [
        `Beim Thema ${topic} das Örtliche vom Allgemeinen trennen.`,
        'Die heutigen Orte mit einem vertrauten Ort vergleichen.',
      ],
      reflectionPrompts: [
        'Was könnte sich deine Stadt hier abschauen?',
        'Was würde einen Umzug an einen anderen Ort nicht überstehen?',
      ],
    },
    {
      theme: 'Was als Nächstes kommt',
      objectives: [
        `Einschätzen, wohin sich das Thema ${topic} in ${city} entwickelt.`,
        'Die Woche in einer These und einer offenen Frage bündeln.',
      ],
      reflectionPrompts: [
        'Wie würdest du dein Thema jetzt Freunden erklären?',
        'Welche Frage nimmst du in die nächste Stadt mit?',
      ],
    },
  ],
  [
    {
      theme: 'Sehen lernen',
      objectives: [
        `In den Straßen von ${city} erste Hinweise zum Thema ${topic} sammeln.`,
        `Trennen, was du in ${city} siehst und was du nur gelesen hast.`,
      ],
      reflectionPrompts: [
        'Was hat dich heute am meisten überrascht?',
        'Woran bist du erst vorbeigegangen, und warum bist du umgekehrt?',
      ],
    },
    {
      theme: 'Schichten der Zeit',
      objectives: [
        `Die Spuren des Themas ${topic} nach ihrem Alter ordnen.`,
        `Einen Wendepunkt benennen, der ${city} verändert hat.`,
      ],
      reflectionPrompts: [
        'Wozu wurde einer der heutigen Orte ursprünglich angelegt?',
        'Welche Zeit hat am wenigsten hinterlassen, und woran mag das liegen?',
      ],
    },
    {
      theme: 'Mitten im Alltag',
      objectives: [
        `Beobachten, wo das Thema ${topic} im Arbeitsalltag vorkommt.`,
        `Dir ${city} von jemandem beschreiben lassen, der hier lebt.`,
      ],
      reflectionPrompts: [
        'Welcher Satz von heute bleibt dir im Gedächtnis?',
        'Wann hast du dich am fremdesten gefühlt?',
      ],
    },
    {
      theme: 'Unter der Oberfläche',
      objectives: [
        `Eine Lieferkette hinter dem Thema ${topic} von Anfang bis Ende verfolgen.`,
        `Herausfinden, wer bezahlt, was du in ${city} siehst.`,
      ],
      reflectionPrompts: [
        'Was stünde zuerst still, wenn das Geld ausginge?',
        'Welches Glied der Kette blieb unsichtbar?',
      ],
    },
    {
      theme: 'Gewinner und Verlierer',
      objectives: [
        `Abwägen, wem Entscheidungen zum Thema ${topic} nützen und wem sie schaden.`,
        `Einen Kompromiss finden und beurteilen, den ${city} eingegangen ist.`,
      ],
      reflectionPrompts: [
        'Auf wessen Seite hast du dich gestellt, ohne es zu merken?',
        'Wie sähe eine gerechtere Lösung aus?',
      ],
    },
    {
      theme: 'Ideen auf Reisen',
      objectives: [
        `Erkennen, was das Thema ${topic} anderen Orten verdankt.`,
        `Etwas finden, das nur in ${city} entstehen konnte.`,
      ],
      reflectionPrompts: [
        'Was kam dir heute vertraut vor, so fern von zu Hause?',
        'Welche Idee würdest du mitnehmen, und wie würdest du sie anpassen?',
      ],
    },
    {
      theme: 'Der Blick nach vorn',
      objectives: [
        `Zwei Zukunftsbilder für das Thema ${topic} entwerfen.`,
        `In drei Sätzen festhalten, was du in ${city} gelernt hast.`,
      ],
      reflectionPrompts: [
        'Welchen ersten Eindruck würdest du jetzt korrigieren?',
        'Was würdest du dir in zehn Jahren noch einmal ansehen?',
      ],
    },
  ],
  [
    {
      theme: 'Die Stadt als Quelle',
      objectives: [
        `Eine Frage zum Thema ${topic} stellen, die ${city} beantworten kann.`,
        `Das Thema ${topic} auf drei Arten erkunden: auflisten, lesen, messen.`,
      ],
      reflectionPrompts: [
        'Welche mitgebrachte Vorstellung hat den Tag nicht überstanden?',
        'Wie würdest du deine Frage heute Abend zuspitzen?',
      ],
    },
    {
      theme: 'Zurück zum Anfang',
      objectives: [
        `Den frühesten Beleg zum Thema ${topic} finden und datieren.`,
        `Das heutige ${city} mit einem alten Bild vergleichen.`,
      ],
      reflectionPrompts: [
        'Warum fing es gerade hier an und nicht anderswo?',
        'Was würde ein Gast von vor hundert Jahren wiedererkennen?',
      ],
    },
    {
      theme: 'Wissen vor Ort',
      objectives: [
        `Herausfinden, wer das Thema ${topic} am besten kennt und woher.`,
        `Eine Gewohnheit beschreiben, die typisch für ${city} ist.`,
      ],
      reflectionPrompts: [
        'Was hast du heute nur durch Nachfragen erfahren?',
        'Wen möchtest du noch treffen, und was würdest du fragen?',
      ],
    },
    {
      theme: 'Ursache und Wirkung',
      objectives: [
        `Einen Aspekt des Themas ${topic} aus Kosten und Material erklären.`,
        `Verfolgen, was nach ${city} kommt und was die Stadt verlässt.`,
      ],
      reflectionPrompts: [
        'Welche kleine Ursache hatte eine große Wirkung?',
        'Wo beruht deine Erklärung noch auf einer Vermutung?',
      ],
    },
    {
      theme: 'Auf dem Prüfstand',
      objectives: [
        `Deine beste Idee zum Thema ${topic} an einem unbequemen Fall prüfen.`,
        `Vergleichen, was ${city} schützt und was die Stadt aufgibt.`,
      ],
      reflectionPrompts: [
        'Was hättest du heute lieber übersehen?',
        'Was würde die Gegenseite dir antworten?',
      ],
    },
    {
      theme: 'Hier und anderswo',
      objectives: [
        `Drei Maßstäbe wählen, um Städte beim Thema ${topic} zu vergleichen.`,
        `${city} und deinen Wohnort daran messen.`,
      ],
      reflectionPrompts: [
        'Welcher Unterschied wurde bei näherem Hinsehen kleiner?',
        'Welche Stadt solltest du als Nächstes vergleichen, und warum?',
      ],
    },
    {
      theme: 'Bilanz ziehen',
      objectives: [
        `Deine erste Frage zum Thema ${topic} mit Belegen beantworten.`,
        `Eine Veränderung vorschlagen, die zu ${city} passt.`,
      ],
      reflectionPrompts: [
        'An welchem Ort hast du am meisten gelernt?',
        'Was fehlt deiner Antwort noch?',
      ],
    },
  ],
];
