export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 28, full: 999 };

export const size = {
  touchTarget: 44,
  button: 48,
  field: 56,
  iconTile: 40,
  header: 56,
  /** The window width from which the tablet layout applies. */
  tabletBreakpoint: 768,
  /** A phone in landscape is as wide as a tablet, but too short for the rail. */
  minTabletHeight: 500,
  formWidth: 480,
  contentWidth: 680,
  wideContentWidth: 1280,
};

export const shadow = {
  card: '0 1px 2px rgba(16, 24, 40, 0.06)',
  thumb: '0 1px 3px rgba(16, 24, 40, 0.35)',
  floating: '0 6px 20px rgba(16, 24, 40, 0.22)',
};
