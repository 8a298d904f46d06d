// The design's values. The Tailwind config turns them into classes; code reads them here only where no class can serve.

export const colours = {
  transparent: "transparent",
  base: "#F4F4F5",
  raised: "#EEEEEF",
  surface: "#FFFFFF",
  border: "#E5E7EB",
  // A field's outline needs a contrast of 3 to be found.
  outline: "#8E8E93",
  ground: "#F1EFEC",
  ink: "#0B0B0B",
  secondary: "#525252",
  muted: "#6B6B6B",
  accent: "#8E1A26",
  success: "#16A34A",
  "success-ink": "#166534",
  "success-pale": "#DCFCE7",
  warning: "#F59E0B",
  "warning-ink": "#854D0E",
  "warning-pale": "#FEF3C7",
  danger: "#DC2626",
  "danger-ink": "#B01919",
  "danger-pale": "#FEE2E2",
} as const
export type Colour = keyof typeof colours

export const radii = { none: 0, tag: 6, tile: 10, card: 14, sheet: 20, pill: 28, full: 9999 }

/** Font size and line height. */
export const typeScale = {
  display: [34, 40],
  title: [24, 30],
  heading: [20, 26],
  body: [16, 22],
  small: [14, 20],
  caption: [12, 16],
} as const

/** iOS enlarges text to over 350 %, at which a heading's words no longer fit on a line. */
export const MAX_FONT_SCALE = 2

export const space = { page: 16, grid: 8, cards: 12 }

/** On a wide screen the content keeps a centred column. */
export const widths = { form: 560, shop: 1120 }

export const durations = { quick: 120, normal: 220, slow: 320 }
