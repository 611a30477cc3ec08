/** The icon that goes with a message of each tone, so that color never speaks alone. */
export const TONE_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  serious: 'warning',
  danger: 'alert-circle',
};
