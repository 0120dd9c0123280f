/** The shell is outside the app's theme, and looks different from the product on purpose. */
export const COLORS = {
  backdrop: 'rgba(0, 0, 0, 0.55)',
  handle: 'rgba(140, 140, 150, 0.55)',
  sheet: '#232129',
  control: '#37343F',
  text: '#F4F2F8',
  secondaryText: '#B9B4C6',
  accent: '#CDB8FF',
  onAccent: '#231445',
  error: '#FFB4AB',
};
