import { readFile } from 'node:fs/promises';

/** A drawn French plaque on an imaginary lock, "Construite en 1847". */
export const readSignPhoto = () =>
  // This file lies as deep as the built bundle, so one path serves both.
  readFile(new URL('../assets/sign.jpg', import.meta.url));
