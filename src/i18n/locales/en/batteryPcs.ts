export const batteryPcs = {
  name: 'Battery and PCS',
  summary: 'Voltage window and power',
  usableWindow: 'Usable DC window',
  voltageWindow: 'Voltage window',
  mismatch: 'Mismatch',
  usableMinimum: 'Lowest usable voltage',
  usableMaximum: 'Highest usable voltage',
  dcPower: 'DC power needed',
  peakCurrent: 'Peak DC current',
  fields: {
    batteryMinimumVoltage: 'Battery min. voltage',
    batteryMaximumVoltage: 'Battery max. voltage',
    batteryPower: 'Battery power',
    batteryPowerHint: 'Continuous discharge power, not capacity in kWh.',
    pcsMinimumVoltage: 'PCS min. DC voltage',
    pcsMaximumVoltage: 'PCS max. DC voltage',
    pcsPower: 'PCS AC power',
    efficiency: 'PCS efficiency',
  },
  checks: {
    battery: {
      minimum: 'Battery minimum voltage',
      maximum: 'Battery maximum voltage',
    },
    pcs: {
      minimum: 'PCS minimum {{limit}}',
      maximum: 'PCS maximum {{limit}}',
    },
    batteryRating: 'Battery rating {{limit}}',
  },
  figure: {
    title: 'DC voltage ranges',
    battery: 'Battery',
    pcs: 'PCS',
    note: 'The battery range should fit between the PCS marks.',
  },
  errors: {
    minimumAboveMaximum:
      'The minimum is above the maximum of {{limit}}. Check whether the two are swapped.',
    efficiencyAsFraction: 'Enter the efficiency in percent. Did you mean {{suggestion}}?',
  },
  warnings: {
    noVoltageOverlap: {
      title: 'The voltage ranges do not overlap',
      body: 'The battery works at {{batteryRange}} and the PCS at {{pcsRange}}. Do not connect them. Change the number of modules in series, or choose another PCS.',
    },
    batteryVoltageTooHigh: {
      title: 'The battery’s {{value}} exceeds the PCS’s {{limit}}',
      body: 'A fully charged battery can damage the PCS. Use fewer modules in series, or choose a PCS rated for at least {{value}}.',
    },
    capacityOutOfReach: {
      title: 'Capacity below {{limit}} is out of reach',
      body: 'The PCS stops at {{limit}}, but the battery discharges to {{value}}. Read the lost capacity from its discharge curve, or choose a PCS with a lower minimum.',
    },
    batteryPowerExceeded: {
      title: 'The PCS needs more than the battery’s {{limit}}',
      body: 'At full output the PCS draws {{value}}, which can trip the battery’s protection. Limit the PCS power in its settings, or add battery strings in parallel.',
    },
  },
  assumptions: {
    nameplatePreCheck:
      'This is a nameplate pre-check, not a system design. It leaves out DC current limits, charging, temperature derating, protection and BMS communication.',
    lossless:
      'Efficiency is taken as {{efficiency}}. Real losses raise the DC power and current, so enter the datasheet value.',
    efficiency: 'The PCS discharges at a constant efficiency of {{efficiency}}.',
    fullPower:
      'Peak current is at full PCS power and the lowest usable voltage. Some converters reduce power there.',
  },
};
