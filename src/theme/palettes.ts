export const light = {
  wash: ['#FFFCF7', '#F7FCFF', '#EFF8FF', '#FFFBEA'],
  page: '#F7FCFF',
  card: '#FFFFFFC4',
  cardBorder: '#FFFFFF',
  cardShadow: '0 14px 38px #46608A1C',
  /** For what floats over other content, and so cannot be frosted. */
  solid: '#FFFFFF',
  knob: '#FFFFFF',
  knobShadow: '0 1px 4px #46608A47',
  raised: '#FFFFFF',
  divider: '#E4EAF3',
  track: '#E4ECF8',
  outline: '#7C8899',
  scrim: '#10182580',
  text: '#17191C',
  secondary: '#59616D',
  primary: '#1570C8',
  /** Primary as text: a shade darker, to keep its contrast on tinted grounds. */
  accent: '#1268BB',
  onPrimary: '#FFFFFF',
  selected: '#EAF4FF',
  danger: '#C03434',
  checker: ['#FFFFFF', '#D9DFE8'],
  tints: {
    blue: { ink: '#1268BB', fill: '#E4F2FF' },
    violet: { ink: '#6246C8', fill: '#EEEAFB' },
    green: { ink: '#137A3D', fill: '#DFF6E8' },
    amber: { ink: '#8A5A0C', fill: '#FFF1D6' },
    red: { ink: '#B22D2D', fill: '#FDE9E9' },
    grey: { ink: '#59616D', fill: '#ECF0F5' },
  },
};

export type Palette = typeof light;
export type Tint = keyof Palette['tints'];

export const dark: Palette = {
  wash: ['#16161B', '#0E141C', '#0D1826', '#191914'],
  page: '#0E141C',
  card: '#1E2836D9',
  cardBorder: '#FFFFFF12',
  cardShadow: '0 14px 38px #00000047',
  solid: '#1C2532',
  knob: '#FFFFFF',
  knobShadow: '0 1px 4px #00000066',
  raised: '#37455A',
  divider: '#2C3848',
  track: '#232F40',
  outline: '#73829A',
  scrim: '#000000A6',
  text: '#F1F4F8',
  secondary: '#A7B2C2',
  primary: '#6DB4FA',
  accent: '#7DBDFB',
  onPrimary: '#071A2E',
  selected: '#17304C',
  danger: '#FF9191',
  checker: ['#AEB6C2', '#8993A2'],
  tints: {
    blue: { ink: '#8CC5FC', fill: '#173554' },
    violet: { ink: '#BFAFFB', fill: '#2E2854' },
    green: { ink: '#79DBA1', fill: '#143826' },
    amber: { ink: '#F3C56F', fill: '#3C2E10' },
    red: { ink: '#FFA3A3', fill: '#451E22' },
    grey: { ink: '#B4BECC', fill: '#2A3544' },
  },
};

/** Pictures are shown on the same dark stage in both themes. */
export const stage = {
  ground: '#141C2B',
  dim: '#141C2BB3',
  control: '#232E41E6',
  ink: '#FFFFFF',
  /** Keeps white controls visible over a white scan. */
  halo: '0 0 4px #141C2B99',
  warning: '#F3C56F',
};

/** Backgrounds offered for pictures, by their names in `common.json`. */
export const swatches = {
  black: '#000000',
  cream: '#f6efe0',
  red: '#e5484d',
  yellow: '#ffd43b',
  green: '#30a46c',
  blue: '#1570c8',
};
