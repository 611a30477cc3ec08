/** The light colors of the app, reports, mail and pages. Each tone has a tint to stand on. */
export const PALETTE = {
  page: '#F4F6F9',
  card: '#FFFFFF',
  line: '#D9E0E8',
  fieldBorder: '#8795A7',
  text: '#1F2D3D',
  muted: '#55657A',
  accent: '#FFB020',
  primary: '#0B62D6',
  primaryTint: '#E4EFFD',
  success: '#17753A',
  successTint: '#E3F4E8',
  neutral: '#55657A',
  neutralTint: '#E9EDF2',
  warning: '#8A5A00',
  warningTint: '#FFF2D6',
  serious: '#B8400C',
  seriousTint: '#FFEADF',
  danger: '#C62828',
  dangerTint: '#FDE8E8',
};

/** The same colors for the app and pages in a dark theme. */
export const DARK_PALETTE = {
  page: '#0F1620',
  card: '#1A2432',
  line: '#2F3D4F',
  fieldBorder: '#74849A',
  text: '#EAF0F7',
  muted: '#A3B1C4',
  primary: '#74B0FF',
  primaryTint: '#16304F',
  success: '#69CE8C',
  successTint: '#153424',
  neutral: '#B0BCCC',
  neutralTint: '#293546',
  warning: '#F2C25B',
  warningTint: '#3A2E11',
  serious: '#FFA070',
  seriousTint: '#422515',
  danger: '#FF9090',
  dangerTint: '#451E22',
};

/** The colors that carry a meaning. Each has a tint to stand on. */
export const TONES = ['primary', 'success', 'neutral', 'warning', 'serious', 'danger'];
