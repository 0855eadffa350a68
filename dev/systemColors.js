/** Colours of the surfaces that the operating system draws on a phone. */
export const SYSTEM_COLORS = {
  light: {
    surface: '#FBFBFC',
    pressed: '#E7E7EA',
    separator: '#D9D9DE',
    text: '#17171A',
    secondaryText: '#62626A',
    action: '#0A62D0',
    destructive: '#CC1F14',
  },
  dark: {
    surface: '#33363C',
    pressed: '#45484F',
    separator: '#52555C',
    text: '#F5F5F7',
    secondaryText: '#B4B6BD',
    action: '#7DB8FF',
    destructive: '#FF8A80',
  },
};
