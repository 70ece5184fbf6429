export type TextReader = object;
