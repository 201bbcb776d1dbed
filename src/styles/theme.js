import { DefaultTheme } from "@react-navigation/native";
import { MD3LightTheme } from "react-native-paper";

export const colors = {
  navy: "#0f172a",
  forest: "#14532d",
  accent: "#f97316",
  accentText: "#c2410c",
  page: "#f8fafc",
  card: "#ffffff",
  border: "#e2e8f0",
  divider: "#f1f5f9",
  inputBorder: "#cbd5e1",
  pressed: "#f1f5f9",
  text: "#0f172a",
  secondaryText: "#64748b",
  labelText: "#475569",
  onNavy: "#ffffff",
  onNavySecondary: "#cbd5e1",
  onNavyControl: "rgba(255, 255, 255, 0.12)",
  danger: "#dc2626",
  dangerText: "#b91c1c",
  backdrop: "rgba(15, 23, 42, 0.6)",
  transparent: "transparent",
};

/** `text` has a contrast of 4.5:1 on `background` and on the paler `card`. `graphic` is for bars. */
export const tones = {
  neutral: {
    text: "#475569",
    background: "#f1f5f9",
    card: "#f8fafc",
    border: "#e2e8f0",
    graphic: "#94a3b8",
  },
  accent: {
    text: "#c2410c",
    background: "#fff7ed",
    card: "#fff7ed",
    border: "#fdba74",
    graphic: "#f97316",
  },
  success: {
    text: "#166534",
    background: "#dcfce7",
    card: "#f0fdf4",
    border: "#86efac",
    graphic: "#16a34a",
  },
  info: {
    text: "#1d4ed8",
    background: "#eff6ff",
    card: "#eff6ff",
    border: "#bfdbfe",
    graphic: "#3b82f6",
  },
  warning: {
    text: "#92400e",
    background: "#fef3c7",
    card: "#fffbeb",
    border: "#fcd34d",
    graphic: "#f59e0b",
  },
  danger: {
    text: "#b91c1c",
    background: "#fee2e2",
    card: "#fef2f2",
    border: "#fca5a5",
    graphic: "#ef4444",
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, dialog: 20, pill: 999 };

export const sizes = {
  stepMarker: 28,
  touchTarget: 44,
  control: 48,
  floatingButton: 52,
  tabBar: 56,
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: "900", color: colors.text },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "900", color: colors.text },
  section: { fontSize: 17, lineHeight: 23, fontWeight: "800", color: colors.text },
  row: { fontSize: 15, lineHeight: 21, fontWeight: "700", color: colors.text },
  body: { fontSize: 15, lineHeight: 21, color: colors.text },
  secondary: { fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700", color: colors.labelText },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: "800", color: colors.labelText },
};

/** Font scale limit for headers and toolbars, which do not scroll and would crowd out the content. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.3;

export const PROGRESS_ANIMATION_MS = 500;

/** Style fragments that several components share. */
export const mixins = {
  row: { flexDirection: "row", alignItems: "center" },
  centered: { alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.7 },
  floating: { boxShadow: "0 6px 16px rgba(15, 23, 42, 0.25)" },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  input: {
    backgroundColor: colors.card,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    minHeight: sizes.control,
  },
};

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.navy,
    primaryContainer: tones.neutral.background,
    onPrimaryContainer: colors.text,
    secondary: colors.labelText,
    secondaryContainer: colors.card,
    onSecondaryContainer: colors.text,
    tertiary: colors.accentText,
    tertiaryContainer: tones.accent.background,
    onTertiaryContainer: colors.accentText,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: tones.neutral.background,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: tones.neutral.graphic,
    inverseSurface: colors.navy,
    inverseOnSurface: colors.onNavy,
    inversePrimary: colors.accent,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: colors.dangerText,
    errorContainer: tones.danger.background,
    onErrorContainer: colors.dangerText,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};
