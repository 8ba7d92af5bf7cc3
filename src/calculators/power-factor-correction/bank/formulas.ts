// A detuning reactor in series with a capacitor has p = X_L ÷ X_C, here `detuningRatio`.

/** Q = Q_n × (V ÷ V_n)² × (f ÷ f_n) ÷ (1 − p), from Q = V² ÷ (X_C − X_L). */
export function calculateStageOutputKvar(
  nameplateKvar: number,
  voltageRatio: number,
  frequencyRatio: number,
  detuningRatio: number,
): number {
  return (nameplateKvar * voltageRatio ** 2 * frequencyRatio) / (1 - detuningRatio);
}

/** h = 1 ÷ √p, the order at which the reactor and the capacitor are in series resonance. */
export function calculateTuningOrder(detuningRatio: number): number {
  return 1 / Math.sqrt(detuningRatio);
}

/** V_c = V ÷ (1 − p), at the fundamental frequency. */
export function calculateTerminalVoltageV(voltageV: number, detuningRatio: number): number {
  return voltageV / (1 - detuningRatio);
}
