export const translate = {
  translate: 'Traduire',
  translating: 'Traduction en cours',
  source: 'Langue source',
  target: 'Langue cible',
  swap: 'Inverser les langues',
  text: 'Texte à traduire',
  blank: 'Saisissez un texte à traduire.',
  speaker: {
    type: 'Écrire en français',
    speak: 'Parlez en français',
    reply: 'Répondre en français',
  },
  letThemReply: 'Laisser répondre',
  empty: {
    title: 'Engagez la conversation',
    message:
      'Écrivez, ou parlez en maintenant le micro. Chaque échange rejoint votre carnet.',
  },
  earlier: 'Voir les précédents dans le carnet',
  languageMissing: {
    title: '{{city}} : Temavia ne traduit pas la langue locale',
    message: 'Choisissez une langue que l’on y parle peut-être aussi.',
  },
  voice: {
    record: 'Enregistrer la voix',
    finish: 'Arrêter et traduire',
    hold: 'Maintenir',
    release: 'Relâcher',
    stop: 'Arrêter',
    starting: 'Un instant…',
    slide: 'Glisser pour annuler',
    tooShort: {
      title: 'C’était trop court',
      message:
        'Maintenez le micro en parlant, ou touchez-le pour commencer, puis pour arrêter.',
    },
    denied: {
      title: 'L’accès au micro est désactivé',
      message:
        'Temavia en a besoin pour entendre ce qu’il faut traduire. Vous pouvez toujours écrire.',
    },
  },
  readAloud: 'Lire à voix haute',
  stopReading: 'Arrêter la lecture',
  noVoice: {
    title: 'Ce téléphone n’a pas de voix hors ligne pour cette langue',
    message: 'Ajoutez-en une dans les réglages de synthèse vocale.',
  },
  fullScreen: 'Afficher en plein écran',
  flip: 'Tourner vers l’autre personne',
  copy: 'Copier',
  copied: 'Copié',
  star: 'Ajouter aux phrases',
  unstar: 'Retirer des phrases',
  conversation: 'Conversation',
  phrases: {
    title: 'Phrases',
    filter: 'Filtrer par voyage',
    all: 'Toutes',
    none: 'Pas encore de phrases',
    noneHere: 'Aucune phrase ici',
    hint: 'Marquez une traduction d’une étoile pour l’avoir sous la main, même hors ligne.',
    start: 'Traduire une phrase',
    showAll: 'Voir toutes les phrases',
  },
  conversationActions: 'Déplacer ou supprimer cette conversation',
};
