export const camera = {
  defaultQuestion: 'Qu’ai-je sous les yeux ?',
  question: 'Votre question',
  shutter: 'Photographier et demander',
  preview: 'Aperçu de l’appareil photo',
  torch: 'Lampe torche',
  zoomFactor: '{{zoom, number}}×',
  zoom: 'Zoom {{zoom, number}}×',
  offline: 'Hors ligne : gardez vos photos pour plus tard',
  leaveStop: 'Pas à cette étape : {{place}}',
  script: {
    title: 'Écriture du texte à lire',
    latin: 'Alphabet latin',
    chinese: 'Chinois',
    japanese: 'Japonais',
    korean: 'Coréen',
    latinHint: 'Français, anglais, allemand, espagnol, etc.',
  },
  step: {
    preparing: 'Préparation de la photo',
    reading: 'Lecture du texte sur ce téléphone',
    asking: 'Question à l’IA',
  },
  textRead: 'Texte lu',
  noText: 'Aucun texte lu',
  context: 'Contexte',
  period: 'Époque',
  significance: 'Importance',
  photo: 'Photo',
  openPhoto: 'Afficher la photo en plein écran',
  magnify: 'Agrandir ou réduire',
  savedTo: 'Classée dans « {{name}} »',
  keep: 'Garder pour plus tard',
  kept: 'Cette photo attend dans votre carnet. Elle n’est envoyée qu’à votre demande.',
  followUp: 'Une autre question ?',
  send: 'Envoyer la question',
  discard: 'Abandonner',
  discardPhoto: {
    title: 'Abandonner cette photo ?',
    message: 'Elle n’est pas enregistrée dans votre carnet.',
  },
  discardQuestion: {
    title: 'Abandonner votre question ?',
    message:
      'Ce que vous avez saisi n’a pas reçu de réponse et n’est pas enregistré.',
  },
  continue: 'Continuer',
  askAgain: 'Redemander l’accès',
  obstacle: {
    askable: {
      title: 'Comprenez ce que vous voyez',
      message:
        'Visez une plaque, une œuvre ou un bâtiment pour en connaître le contexte, l’époque et l’importance. Une photo n’est envoyée qu’au déclenchement ou avec une question.',
    },
    denied: {
      title: 'Accès à l’appareil photo refusé',
      message:
        'Temavia a besoin de l’appareil photo pour voir ce qui vous intrigue. Autorisez-le ici ou dans les réglages du téléphone.',
    },
    blocked: {
      title: 'Accès à l’appareil photo désactivé',
      message:
        'Temavia a besoin de l’appareil photo pour voir ce qui vous intrigue. Autorisez-le dans les réglages : l’aperçu démarrera à votre retour.',
    },
    unavailable: {
      title: 'Aucun appareil photo',
      message:
        'Temavia ne trouve aucun appareil photo utilisable. Vous pouvez toujours saisir le texte d’un panneau dans « Traduire ».',
    },
    failed: {
      title: 'L’appareil photo n’a pas démarré',
      message: 'Une autre app l’utilise peut-être. Fermez-la et réessayez.',
    },
  },
  openTranslate: 'Ouvrir « Traduire »',
};
