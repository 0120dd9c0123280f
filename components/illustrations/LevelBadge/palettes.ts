/** Five tones of one hue, from the lightest to the darkest. */
export interface GemPalette {
  highlight: string;
  light: string;
  base: string;
  shade: string;
  face: string;
}

// prettier-ignore
export const GEM_PALETTES = {
  lime: { highlight: '#F1FBCB', light: '#CFEB7E', base: '#96C23D', shade: '#628A22', face: '#354D14' },
  green: { highlight: '#D5FAE6', light: '#8CE8B9', base: '#3DB67C', shade: '#1F7A51', face: '#12452F' },
  teal: { highlight: '#D6FAFC', light: '#85E4EE', base: '#2BB2C8', shade: '#187A92', face: '#0D4354' },
  blue: { highlight: '#E2EEFF', light: '#9CC6FF', base: '#4C8DF5', shade: '#2B5CB8', face: '#17306B' },
  violet: { highlight: '#F1E8FF', light: '#CDB0FF', base: '#9A6CF0', shade: '#6A42BD', face: '#382070' },
  red: { highlight: '#FFE6EA', light: '#FFA3B3', base: '#EE5172', shade: '#B02A4E', face: '#63142E' },
  orange: { highlight: '#FFEEDB', light: '#FFBE85', base: '#FA8334', shade: '#C2531A', face: '#6B280B' },
  gold: { highlight: '#FFF7D9', light: '#FFDF80', base: '#F2B62E', shade: '#BD7F14', face: '#63400A' },
  grey: { highlight: '#C3C7CE', light: '#ABB0B9', base: '#8A8F99', shade: '#6C717B', face: '#52565F' },
} satisfies Record<string, GemPalette>;
