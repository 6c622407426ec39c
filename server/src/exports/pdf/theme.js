import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// Noto Sans covers Latin, Greek and Cyrillic. All documents share the parsed fonts.
export const fonts = {
    regular: openSync(require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf')),
    semibold: openSync(require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf')),
};

export const colors = {
    primary: '#0E509E',
    gradient: ['#2F72B8', '#1A5CA8', '#123F78'],
    accent: '#F59E0B',
    text: '#1E293B',
    secondaryText: '#5A6A80',
    onDark: '#FFFFFF',
    fill: '#F4F7FB',
    divider: '#E2E8F0',
    line: '#8796AB',
};

export const tones = {
    blue: { text: colors.primary, fill: '#E8F1FC' },
    red: { text: '#B91C1C', fill: '#FEECEC' },
    orange: { text: '#B43C0B', fill: '#FFEDDD' },
    amber: { text: '#92400E', fill: '#FEF3C7' },
    gray: { text: '#475569', fill: '#EEF2F7' },
    violet: { text: '#6D28D9', fill: '#F1ECFE' },
    teal: { text: '#0E7490', fill: '#DFF6FA' },
    green: { text: '#047857', fill: '#E3F8EE' },
};

// All lengths are in points.
export const textStyles = {
    title: { font: fonts.semibold, size: 24, color: colors.text },
    heading: { font: fonts.semibold, size: 14, color: colors.primary },
    subheading: { font: fonts.semibold, size: 12, color: colors.text },
    body: { font: fonts.regular, size: 9.5, color: colors.text },
    cell: { font: fonts.regular, size: 8.5, color: colors.text },
    label: { font: fonts.semibold, size: 8.5, color: colors.text },
    caption: { font: fonts.regular, size: 7.5, color: colors.secondaryText },
};

export const margins = { top: 52, bottom: 48, left: 42, right: 42 };
export const spacing = { xs: 4, sm: 8, md: 12, lg: 20 };
export const RADIUS = 6;
