interface UnitDefinition {
  symbol: string;
  /** Size in the base unit of its quantity: base = (value + offset) × factor. */
  factor: number;
  offset?: number;
}

// Exact definitions, from NIST Special Publication 811.
const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
const STANDARD_GRAVITY = 9.80665;
const NEWTONS_PER_POUND_FORCE = KILOGRAMS_PER_POUND * STANDARD_GRAVITY;
const SECONDS_PER_HOUR = 3600;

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

  VA: { symbol: 'VA', factor: 1 },
  kVA: { symbol: 'kVA', factor: 1e3 },
  MVA: { symbol: 'MVA', factor: 1e6 },

  var: { symbol: 'var', factor: 1 },
  kvar: { symbol: 'kvar', factor: 1e3 },
  Mvar: { symbol: 'Mvar', factor: 1e6 },

  kWh: { symbol: 'kWh', factor: 1e3 * SECONDS_PER_HOUR },
  MWh: { symbol: 'MWh', factor: 1e6 * SECONDS_PER_HOUR },

  kvarh: { symbol: 'kvarh', factor: 1e3 },
  Mvarh: { symbol: 'Mvarh', factor: 1e6 },

  ohm: { symbol: 'Ω', factor: 1 },

  ohmPerKm: { symbol: 'Ω/km', factor: 1 },
  ohmPerKft: { symbol: 'Ω/kft', factor: 1 / METERS_PER_FOOT },

  uF: { symbol: 'µF', factor: 1e-6 },

  m: { symbol: 'm', factor: 1 },
  km: { symbol: 'km', factor: 1e3 },
  ft: { symbol: 'ft', factor: METERS_PER_FOOT },

  mm2: { symbol: 'mm²', factor: 1 },
  kcmil: { symbol: 'kcmil', factor: 0.5067 },

  degC: { symbol: '°C', factor: 1, offset: 273.15 },
  degF: { symbol: '°F', factor: 1 / 1.8, offset: 459.67 },
  K: { symbol: 'K', factor: 1 },

  // Units that are displayed but never converted.
  percent: { symbol: '%', factor: 1 },
  percentPerDegC: { symbol: '%/°C', factor: 1 },
  Hz: { symbol: 'Hz', factor: 1 },
  h: { symbol: 'h', factor: 1 },
} satisfies Record<string, UnitDefinition>;

export type UnitId = keyof typeof UNITS;
