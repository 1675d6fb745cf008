const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };

export const VARIANTS = {
  light: { language: 'en', colorScheme: 'light', viewport: PHONE },
  dark: { language: 'en', colorScheme: 'dark', viewport: PHONE },
  'small-de': { language: 'de', colorScheme: 'light', viewport: SMALL_PHONE },
  'small-ru': { language: 'ru', colorScheme: 'light', viewport: SMALL_PHONE },
  'small-bg': { language: 'bg', colorScheme: 'light', viewport: SMALL_PHONE },
  tablet: { language: 'en', colorScheme: 'light', viewport: TABLET },
};
