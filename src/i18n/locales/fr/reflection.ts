export const reflection = {
  entry: {
    reflection: 'Votre réflexion',
    note: 'Votre note',
  },
  placeholder: {
    reflection: 'Écrivez avec vos propres mots…',
    note: 'Qu’avez-vous remarqué ?',
  },
  mark: {
    saving: 'Enregistrement…',
    saved: 'Enregistré',
    failed: 'Non enregistré',
  },
  autosaves: 'Enregistrement automatique',
  removed: 'Retiré du carnet',
  overLimit:
    'Seuls les {{limit, number}} premiers caractères entrent dans le carnet. Le reste est gardé ici en brouillon.',
  copy: 'Copier le texte',
  copied: 'Copié',
  leave: {
    title: 'Quitter sans enregistrer ?',
    message:
      'Vos dernières modifications n’ont pas pu être enregistrées et seront perdues. Restez pour réessayer ou copier votre texte.',
    confirm: 'Quitter',
  },
};
