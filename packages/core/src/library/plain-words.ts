/** Everyday words, and after the colon what doctrine says instead. */
export const PLAIN_WORDS = `
`;
