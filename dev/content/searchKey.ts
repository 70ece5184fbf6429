/** Equal for texts that differ only in case, accents, spacing or punctuation. */
export const searchKey = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
