interface UnitDefinition {
  symbol: string;
  /** Size in the base unit of its quantity: base = (value + offset) × factor. */
  factor: number;
  offset?: number;
}

// Exact definitions, from NIST Special Publication 811.
const METERS_PER_INCH = 0.0254;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 5280 * METERS_PER_FOOT;
const KILOGRAMS_PER_POUND = 0.45359237;
const STANDARD_GRAVITY = 9.80665;
const NEWTONS_PER_POUND_FORCE = KILOGRAMS_PER_POUND * STANDARD_GRAVITY;
const SECONDS_PER_HOUR = 3600;
/** The International Table Btu. */
const JOULES_PER_BTU = 1055.05585262;

export const UNITS = {
  mV: { symbol: 'mV', factor: 1e-3 },
  V: { symbol: 'V', factor: 1 },
  kV: { symbol: 'kV', factor: 1e3 },

  mA: { symbol: 'mA', factor: 1e-3 },
  A: { symbol: 'A', factor: 1 },
  kA: { symbol: 'kA', factor: 1e3 },

  W: { symbol: 'W', factor: 1 },
  kW: { symbol: 'kW', factor: 1e3 },
  MW: { symbol: 'MW', factor: 1e6 },
  hp: { symbol: 'hp', factor: 550 * METERS_PER_FOOT * NEWTONS_PER_POUND_FORCE },
  hpElectrical: { symbol: 'hp(E)', factor: 746 },
  hpMetric: { symbol: 'hp(M)', factor: 75 * STANDARD_GRAVITY },
  btuPerHour: { symbol: 'BTU/h', factor: JOULES_PER_BTU / SECONDS_PER_HOUR },

  VA: { symbol: 'VA', factor: 1 },
  kVA: { symbol: 'kVA', factor: 1e3 },
  MVA: { symbol: 'MVA', factor: 1e6 },

  var: { symbol: 'var', factor: 1 },
  kvar: { symbol: 'kvar', factor: 1e3 },
  Mvar: { symbol: 'Mvar', factor: 1e6 },

  Wh: { symbol: 'Wh', factor: SECONDS_PER_HOUR },
  kWh: { symbol: 'kWh', factor: 1e3 * SECONDS_PER_HOUR },
  MWh: { symbol: 'MWh', factor: 1e6 * SECONDS_PER_HOUR },
  J: { symbol: 'J', factor: 1 },
  kJ: { symbol: 'kJ', factor: 1e3 },
  MJ: { symbol: 'MJ', factor: 1e6 },
  btu: { symbol: 'BTU', factor: JOULES_PER_BTU },

  kvarh: { symbol: 'kvarh', factor: 1e3 },
  Mvarh: { symbol: 'Mvarh', factor: 1e6 },

  microhm: { symbol: 'µΩ', factor: 1e-6 },
  milliohm: { symbol: 'mΩ', factor: 1e-3 },
  ohm: { symbol: 'Ω', factor: 1 },
  kilohm: { symbol: 'kΩ', factor: 1e3 },
  megohm: { symbol: 'MΩ', factor: 1e6 },
  gigohm: { symbol: 'GΩ', factor: 1e9 },

  ohmPerM: { symbol: 'Ω/m', factor: 1e3 },
  milliohmPerM: { symbol: 'mΩ/m', factor: 1 },
  ohmPerKm: { symbol: 'Ω/km', factor: 1 },
  ohmPerKft: { symbol: 'Ω/kft', factor: 1 / METERS_PER_FOOT },
  ohmPerMi: { symbol: 'Ω/mi', factor: 1e3 / METERS_PER_MILE },

  pF: { symbol: 'pF', factor: 1e-12 },
  nF: { symbol: 'nF', factor: 1e-9 },
  uF: { symbol: 'µF', factor: 1e-6 },
  mF: { symbol: 'mF', factor: 1e-3 },
  F: { symbol: 'F', factor: 1 },

  mm: { symbol: 'mm', factor: 1e-3 },
  cm: { symbol: 'cm', factor: 1e-2 },
  m: { symbol: 'm', factor: 1 },
  km: { symbol: 'km', factor: 1e3 },
  in: { symbol: 'in', factor: METERS_PER_INCH },
  ft: { symbol: 'ft', factor: METERS_PER_FOOT },
  yd: { symbol: 'yd', factor: 3 * METERS_PER_FOOT },
  mi: { symbol: 'mi', factor: METERS_PER_MILE },

  mm2: { symbol: 'mm²', factor: 1 },
  // The trade's rounded value; the exact one is 0.506707 mm².
  kcmil: { symbol: 'kcmil', factor: 0.5067 },
  in2: { symbol: 'in²', factor: (1e3 * METERS_PER_INCH) ** 2 },

  degC: { symbol: '°C', factor: 1, offset: 273.15 },
  degF: { symbol: '°F', factor: 1 / 1.8, offset: 459.67 },
  K: { symbol: 'K', factor: 1 },

  deltaDegC: { symbol: 'Δ°C', factor: 1 },
  deltaDegF: { symbol: 'Δ°F', factor: 1 / 1.8 },
  deltaK: { symbol: 'ΔK', factor: 1 },

  Nm: { symbol: 'N·m', factor: 1 },
  lbfFt: { symbol: 'lbf·ft', factor: NEWTONS_PER_POUND_FORCE * METERS_PER_FOOT },
  lbfIn: { symbol: 'lbf·in', factor: NEWTONS_PER_POUND_FORCE * METERS_PER_INCH },
  kgfM: { symbol: 'kgf·m', factor: STANDARD_GRAVITY },
  kgfCm: { symbol: 'kgf·cm', factor: STANDARD_GRAVITY / 100 },

  g: { symbol: 'g', factor: 1e-3 },
  kg: { symbol: 'kg', factor: 1 },
  t: { symbol: 't', factor: 1e3 },
  oz: { symbol: 'oz', factor: KILOGRAMS_PER_POUND / 16 },
  lb: { symbol: 'lb', factor: KILOGRAMS_PER_POUND },

  Pa: { symbol: 'Pa', factor: 1 },
  kPa: { symbol: 'kPa', factor: 1e3 },
  MPa: { symbol: 'MPa', factor: 1e6 },
  bar: { symbol: 'bar', factor: 1e5 },
  psi: { symbol: 'psi', factor: NEWTONS_PER_POUND_FORCE / METERS_PER_INCH ** 2 },
  atm: { symbol: 'atm', factor: 101_325 },

  // Units that are displayed but never converted.
  percent: { symbol: '%', factor: 1 },
  percentPerDegC: { symbol: '%/°C', factor: 1 },
  Hz: { symbol: 'Hz', factor: 1 },
  h: { symbol: 'h', factor: 1 },
} satisfies Record<string, UnitDefinition>;

export type UnitId = keyof typeof UNITS;
