const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileBytes: 4000 * MEGABYTE,
  /** All records as JSON. Ten thousand take about 7 MB. */
  contentsBytes: 128 * MEGABYTE,
  /** One photo or attachment. */
  itemBytes: 64 * MEGABYTE,
  items: 100_000,
  /** In that JSON. Each costs far more memory than its few characters. */
  values: 12_000_000,
  /** A file states its own PBKDF2 rounds, and must not be able to hang the app with them. */
  rounds: 5_000_000,
};
