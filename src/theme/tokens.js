export const COLORS_BY_SCHEME = {
  light: {
    background: '#FFFFFF',
    card: '#FFF8DE',
    sidebar: '#F5F4F0',
    text: '#1F2328',
    secondaryText: '#5C6370',
    accent: '#A84B06',
    danger: '#B42318',
    onAccent: '#FFFFFF',
    selection: '#FCE9CF',
    field: '#F5F4F0',
    border: '#E2DFD5',
    scrim: '#000000',
  },
  dark: {
    background: '#1B222C',
    card: '#263040',
    sidebar: '#151B23',
    text: '#E6E8EC',
    secondaryText: '#A3ACB9',
    accent: '#FFA23E',
    danger: '#FF8A80',
    onAccent: '#1B222C',
    selection: '#40362B',
    field: '#263040',
    border: '#364254',
    scrim: '#000000',
  },
};

export const INTERFACE_FONT_FAMILY = 'Inter';
export const SCRIM_OPACITY = 0.45;
export const CARD_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 16;
export const MAX_COLUMN_WIDTH = 680;
export const MIN_WIDE_WIDTH = 768;
