export const reflection = {
  entry: {
    reflection: 'Deine Reflexion',
    note: 'Deine Notiz',
  },
  placeholder: {
    reflection: 'Schreib in deinen eigenen Worten …',
    note: 'Was ist dir aufgefallen?',
  },
  mark: {
    saving: 'Speichert …',
    saved: 'Gespeichert',
    failed: 'Nicht gespeichert',
  },
  autosaves: 'Speichert automatisch',
  removed: 'Aus dem Journal entfernt',
  overLimit:
    'Nur die ersten {{limit, number}} Zeichen kommen ins Journal. Der Rest bleibt hier als Entwurf.',
  copy: 'Text kopieren',
  copied: 'Kopiert',
  leave: {
    title: 'Ohne Speichern verlassen?',
    message:
      'Deine letzten Änderungen ließen sich nicht speichern und gehen verloren. Bleib hier, um es erneut zu versuchen oder den Text zu kopieren.',
    confirm: 'Verlassen',
  },
};
