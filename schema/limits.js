const MB = 1024 * 1024;

/** Every limit that a form, the phone's store or the server enforces. */
export const LIMITS = Object.freeze({
  cats: 100,
  records: 10_000,
  accountPhotoBytes: 1024 * MB,

  changesPerCall: 500,
  bodyBytes: MB,

  catName: 40,
  text: 120,
  notes: 5000,
  codes: 1000,

  minKg: 0.2,
  maxKg: 15,
  maxAgeYears: 30,
  maxWaterBowls: 10,
  maxRepeatEvery: 99,

  visitPhotos: 12,
  uploadBytes: 10 * MB,
  uploadPixels: 50_000_000,
});
