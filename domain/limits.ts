export const LIMITS = {
  jsonBodyBytes: 256 * 1024,
  titleLength: 200,
  textLength: 10_000,
  imageBytes: 20 * 1024 * 1024,
  imagePixels: 50_000_000,
  absenceYears: 2,
  pageRecords: 5_000,
  passwordMinLength: 8,
  // bcrypt ignores whatever follows the 72nd byte.
  passwordMaxBytes: 72,
} as const;
