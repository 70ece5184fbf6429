import type { DocumentPicker } from '../documentPicker';

export const nativeDocumentPicker: DocumentPicker = {};
