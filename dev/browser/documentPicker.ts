import type { DocumentPicker } from '../../src/device/documentPicker';

export const browserDocumentPicker: DocumentPicker = {};
