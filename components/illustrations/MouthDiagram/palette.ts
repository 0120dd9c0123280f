/** Independent of the theme, because the diagram paints its own panel. */
export const PALETTE = {
  panel: '#17181C',
  cavity: '#262830',
  tissueTop: '#666D7B',
  tissueBottom: '#494F5B',
  softPalate: '#B98590',
  lips: '#E0828A',
  tongueTop: '#FA9F9C',
  tongueBottom: '#DE6F78',
  teeth: '#F5F5F5',
  mouthInterior: '#2B1419',
  air: '#8FE3F5',
  contact: '#6EA8FF',
  tension: '#F5B84B',
  movement: '#FFFFFF',
} as const;
