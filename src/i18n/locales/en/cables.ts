export const cables = {
  examplePack: {
    name: 'Example pack',
    sourceNote:
      'Illustration only; not from a code table. Resistance is calculated from resistivity at 75 °C plus 2 % for stranding. Reactance is a nominal 0.1 Ω/km. Ampacity is a deliberately low estimate. Use your own cable data for real work.',
  },
};
