/**
 * C = Q ÷ (2π × f × V²). With the three-phase total Q and the line-to-line V, this is the
 * capacitance of each phase of a star; a delta needs a third of it.
 */
export function calculateCapacitanceUf(
  reactivePowerKvar: number,
  voltageV: number,
  frequencyHz: number,
): number {
  return (1e9 * reactivePowerKvar) / (2 * Math.PI * frequencyHz * voltageV ** 2);
}
