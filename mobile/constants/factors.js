/** The contributing factors that are always in view. */
export const COMMON_FACTORS = [
  'Supervision',
  'Training',
  'Time pressure',
  'Equipment',
  'Procedure',
];

export const MORE_FACTORS = [
  'Planning',
  'Communication',
  'Housekeeping',
  'Maintenance',
  'Protective equipment',
  'Staffing',
  'Fatigue',
  'Lighting',
  'Weather',
];
