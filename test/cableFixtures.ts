/** A user's conductor snapshot: 10 mm² copper, 2 Ω/km, no reactive drop and 100 A by default. */
export function createConductor(overrides = {}) {
  const conductor = {
    packId: 'site-pack',
    packName: 'Site data',
    sourceNote: 'Datasheet 12',
    verification: 'unverified',
    sizeLabel: '10',
    sizeSystem: 'mm2',
    areaMm2: 10,
    material: 'Cu',
    resistanceOhmPerKm: 2,
    reactanceOhmPerKm: 0,
    ampacityA: 100,
    ...overrides,
  };
  return { id: `row-${conductor.sizeLabel}`, ...conductor };
}

export function createMetricConductor(areaMm2, resistanceOhmPerKm, ampacityA, overrides = {}) {
  const size = { sizeLabel: String(areaMm2), areaMm2 };
  return createConductor({ ...size, resistanceOhmPerKm, ampacityA, ...overrides });
}

/** At 50 A, this circuit drops 2 × 50 × 0.02 × R = 2R volts, which is R percent of 200 V. */
export const ROUND_CIRCUIT = { phaseCount: '1', voltage: '200', length: '20', powerFactor: '1' };
