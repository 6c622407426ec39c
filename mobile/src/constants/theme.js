export const colors = {
    primary: '#0E509E',
    action: '#2F72B8',
    tint: '#E8F1FC',
    accent: '#F59E0B',
    page: '#F4F7FB',
    transparentPage: '#F4F7FB00',
    card: '#FFFFFF',
    fill: '#EEF2F7',
    divider: '#E2E8F0',
    inputBorder: '#8796AB',
    text: '#1E293B',
    secondaryText: '#5A6A80',
    danger: '#B91C1C',
    badge: '#DC2626',
    progress: '#059669',
    geofence: 'rgba(47, 114, 184, 0.18)',
    onDark: '#FFFFFF',
    onDarkFill: 'rgba(255, 255, 255, 0.16)',
    onDarkDecoration: 'rgba(255, 255, 255, 0.06)',
    onDarkLine: 'rgba(255, 255, 255, 0.24)',
    onDarkWell: 'rgba(8, 28, 56, 0.32)',
    darkPage: '#0B1220',
    darkCard: '#1E293B',
    scrim: 'rgba(11, 18, 32, 0.72)',
};

export const gradientColors = ['#2F72B8', '#1A5CA8', '#123F78'];

/** Text and fill pairs with a contrast of 4.5 or more. Components take a tone by its name. */
export const tones = {
    blue: { text: colors.primary, fill: colors.tint },
    red: { text: colors.danger, fill: '#FEECEC' },
    orange: { text: '#B43C0B', fill: '#FFEDDD' },
    amber: { text: '#92400E', fill: '#FEF3C7' },
    gray: { text: '#475569', fill: colors.fill },
    violet: { text: '#6D28D9', fill: '#F1ECFE' },
    teal: { text: '#0E7490', fill: '#DFF6FA' },
    green: { text: '#047857', fill: '#E3F8EE' },
};

export const fonts = {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semibold: 'Poppins_600SemiBold',
    bold: 'Poppins_700Bold',
};

export const textStyles = {
    clock: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 52 },
    display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 40 },
    title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
    cardTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
    rowTitle: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
    label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    control: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    chip: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
    tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 };

export const radii = { input: 12, button: 14, card: 16, leadCard: 20, header: 24, tabBar: 25, pill: 999 };

export const shadows = {
    card: '0 2px 8px rgba(30, 41, 59, 0.07)',
    floating: '0 6px 20px rgba(18, 63, 120, 0.22)',
    bar: '0 -2px 12px rgba(30, 41, 59, 0.07)',
};

export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 70;
export const MAX_FONT_SCALE = 1.6;

export const inputFrame = {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
};
