export const LIGHT_COLORS = {
  background: '#E8EEF7',
  headerBackground: '#83A3CD',
  onHeader: '#152039',
  surface: '#FFFDEF',
  rowBackground: '#FFFFFF',
  outline: '#D7DCE6',
  text: '#2D4769',
  textSecondary: '#5A6079',
  primary: '#2D4769',
  onPrimary: '#FFFDEF',
  accent: '#B5432F',
  disabled: '#A3A9B8',
  track: '#B9CBE4',
  backdrop: '#0B122099',
  inverseBackground: '#152039',
  inverseText: '#FFFDEF',
  inverseAccent: '#FFA793',
  sectionBackground: '#EAF2FB',
  exampleBackground: '#FFF1E3',
  translationBackground: '#F8E7ED',
  translationText: '#9F3F64',
  successBackground: '#D9F2DF',
  successText: '#1F6B3B',
  warningBackground: '#FCEBC0',
  warningText: '#7A5200',
  errorBackground: '#FFDCD6',
  errorText: '#A3301E',
  infoBackground: '#D1E3F1',
  infoText: '#2D4769',
  orangeBackground: '#FFE2CB',
  orangeText: '#8A4210',
  violetBackground: '#E6DEFA',
  violetText: '#553B9B',
  tealBackground: '#CDEFEB',
  tealText: '#12605B',
};

export const DARK_COLORS = {
  background: '#111A2C',
  headerBackground: '#1B2B47',
  onHeader: '#F3F1E4',
  surface: '#22324F',
  rowBackground: '#2B3E60',
  outline: '#3A4F74',
  text: '#F3F1E4',
  textSecondary: '#B4C0D6',
  primary: '#A9C4EA',
  onPrimary: '#152039',
  accent: '#FFA793',
  disabled: '#6B7C9C',
  track: '#4A5D80',
  backdrop: '#02050CB3',
  inverseBackground: '#F3F1E4',
  inverseText: '#152039',
  inverseAccent: '#A3301E',
  sectionBackground: '#1B2B47',
  exampleBackground: '#3D3548',
  translationBackground: '#4A2B40',
  translationText: '#FFC4DA',
  successBackground: '#1E4632',
  successText: '#AFFFCA',
  warningBackground: '#4A3C17',
  warningText: '#FBDC6A',
  errorBackground: '#552A27',
  errorText: '#FFBCBC',
  infoBackground: '#2F4A72',
  infoText: '#F3F1E4',
  orangeBackground: '#53341C',
  orangeText: '#FFCFA6',
  violetBackground: '#3B3266',
  violetText: '#D9CCFF',
  tealBackground: '#17474A',
  tealText: '#A6F0E8',
};

export const RADIUS = { card: 22, button: 16, row: 14, chip: 12 };
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
/** The strip at the left edge that belongs to the iOS back gesture, not to a swiped card. */
export const BACK_GESTURE_WIDTH = 24;
export const TRANSITION_MS = 240;
export const CARD_SHADOW = { boxShadow: '0 3px 8px rgba(21, 32, 57, 0.1)' };

/** Centres a column and limits its width on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

export const FONTS = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  extraBold: 'Montserrat_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 42, lineHeight: 52 },
  hero: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};
