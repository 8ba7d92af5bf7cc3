export const transformer = {
  name: 'Transformer',
  summary: 'kVA, current and loading',
  rating: 'Rating',
  ratedPower: 'Transformer rating',
  ratedSecondaryCurrent: 'Rated secondary current',
  secondaryVoltage: 'Secondary voltage',
  secondaryLineVoltage: 'Secondary voltage, line to line',
  primaryVoltage: 'Primary voltage',
  primaryLineVoltage: 'Primary voltage, line to line',
  impedance: 'Impedance',
  impedanceHint: '%Z on the nameplate. Used for the available fault current.',
  load: 'Load',
  loadModes: {
    none: 'None',
    activePower: 'kW and PF',
  },
  loadCurrent: 'Load current on the secondary',
  secondaryFullLoadCurrent: 'Secondary full-load current',
  primaryFullLoadCurrent: 'Primary full-load current',
  caption: '{{system}}\u00A0· {{rating}}\u00A0· {{voltage}}\u00A0secondary',
  faultCurrent: 'Secondary fault current',
  loading: 'Loading',
  spareCapacity: 'Spare capacity',
  loadOfRating: '{{load}} of {{rating}}',
  otherCurrents: 'Other currents',
  warnings: {
    transformerOverloaded: {
      title: 'Overloaded at {{loading}} of its rating',
      body: 'The load of {{load}} is {{excess}} above the {{rating}} rating, which overheats the insulation. Shed load, correct the power factor, or use a larger transformer.',
    },
  },
  assumptions: {
    ratedVoltage:
      'The transformer runs at its rated voltage on the nominal tap. Losses and magnetizing current are left out.',
    infiniteSource:
      'Fault current is symmetrical, for a bolted fault at the secondary terminals with an infinite source and no motor contribution. Motors and the tolerance on impedance can raise it.',
    centerTapFault:
      'The fault is across the whole winding. On a center-tapped secondary, a line-to-neutral fault can be higher.',
    noDerating:
      'Loading compares kVA with the nameplate, with no derating for ambient temperature, altitude or harmonics.',
    balancedLoad:
      'The load is balanced. One phase can be overloaded while the total is within the rating.',
  },
};
