export const pvString = {
  name: 'PV string',
  summary: 'String voltage and inverter limits',
  layout_one: '{{count}} module',
  layout_other: '{{count}} modules in series',
  fields: {
    moduleVoc: 'Module Voc',
    moduleImp: 'Module Imp',
    moduleCount: 'Modules in series',
    stringCount: 'Strings per MPPT',
    temperatureCorrectionMode: 'Cold correction',
    coefficientMode: 'Coefficient',
    factorMode: 'Factor',
    vocCoefficient: 'Voc coefficient',
    minimumTemperature: 'Lowest temperature',
    coldFactor: 'Cold correction factor',
    inverterMaximumVoltage: 'Inverter max. DC voltage',
    mpptMaximumCurrent: 'MPPT max. input current',
    moduleIsc: 'Module Isc',
    mpptMaximumShortCircuitCurrent: 'MPPT max. Isc',
    iscFactor: 'Irradiance factor',
    moduleVmp: 'Module Vmp',
    mpptMinimumVoltage: 'MPPT min. voltage',
    vmpCoefficient: 'Vmp coefficient',
    maximumCellTemperature: 'Highest cell temperature',
  },
  hints: {
    vocCoefficient: 'The coefficient is negative: use the ± key.',
    coldFactor: 'From the module maker or your code, for the site’s lowest temperature.',
    iscFactor: '1.25 is common guidance for sun stronger than test conditions.',
    vmpCoefficient: 'If no Vmp coefficient is listed, that of Pmax is close.',
    maximumCellTemperature: 'Cells in full sun run well above the air temperature.',
    shortCircuitSection: 'Check Isc against the input’s limit',
    hotVoltageSection: 'Check Vmp against the MPPT minimum',
  },
  checks: {
    coldVoltage: 'Cold string voltage',
    inputCurrent: 'Input current',
    shortCircuitCurrent: 'Short-circuit current',
    hotVoltage: 'Hot string voltage',
  },
  limits: {
    maximum: 'Maximum {{limit}}',
    minimum: 'Minimum {{limit}}',
  },
  highlights: {
    maximumModuleCount: 'Max. modules',
    coldModuleVoc: 'Cold Voc',
  },
  steps: {
    coldModuleVoc: 'Module Voc in the cold',
    maximumModuleCount: 'Max. modules in series',
    hotModuleVmp: 'Module Vmp in the heat',
    minimumModuleCount: 'Min. modules in series',
  },
  warnings: {
    coldVoltageExceeded: {
      title: 'Cold voltage exceeds the inverter’s {{limit}}',
      body: '{{remedy}} On a cold morning this string reaches {{value}}, which can destroy the inverter.',
    },
    inputCurrentExceeded: {
      title: 'Input current exceeds the MPPT’s {{limit}}',
      body: 'The input would carry {{value}}, so the inverter clips the output or trips. Put fewer strings on this input, or choose an inverter with a higher input current.',
    },
    shortCircuitCurrentExceeded: {
      title: 'Short-circuit current exceeds the input’s {{limit}}',
      body: 'The array can deliver {{value}} into a fault, which can damage the input. Put fewer strings on it, or choose an inverter with a higher short-circuit rating.',
    },
    hotVoltageTooLow: {
      title: 'Hot voltage is below the MPPT’s {{limit}}',
      body: '{{remedy}} On a hot day this string falls to {{value}}, and the inverter loses output or stops.',
    },
  },
  remedies: {
    shortenString_one: 'Use only {{count}} module per string.',
    shortenString_other: 'Use at most {{count}} modules in series.',
    changeInverter: 'Even one module is too much: choose another module or inverter.',
    lengthenString: 'Use at least {{minimum}} modules in series, and at most {{maximum}}.',
    noCountFits:
      'No string length fits: heat needs {{minimum}} in series and cold allows {{maximum}}. Choose another module or inverter.',
  },
  errors: {
    coefficientPositive:
      'The coefficient is negative, because voltage rises in the cold. Did you mean {{suggestion}}?',
    coefficientAsFraction: 'That looks like a fraction, not %/°C. Did you mean {{suggestion}}?',
    coefficientOfCurrent:
      'That looks like the Isc coefficient. Enter the one for voltage, which is negative.',
    coefficientInMillivolts:
      'That looks like mV/°C. Divide it by 10 times the module voltage to get %/°C.',
    coefficientRange: 'Enter a value from {{minimum}} to {{maximum}} %/°C.',
    temperatureAboveReference:
      'Enter the site’s lowest temperature, at most 25 °C (77 °F). Check the sign and the unit.',
    iscBelowImp: 'Isc cannot be below Imp. Check whether the two are swapped.',
    vmpAboveVoc: 'Vmp cannot be above Voc. Check whether the two are swapped.',
    minimumAboveMaximum: 'The MPPT minimum cannot be above the inverter’s maximum DC voltage.',
  },
  assumptions: {
    nameplatePreCheck:
      'This is a nameplate pre-check, not a system design. It leaves out the module’s own system voltage limit, fuses, cables, shading and bifacial gain.',
    linearCoefficient:
      'Voc changes linearly from its rating at 25 °C, and the cells are as cold as the air at sunrise.',
    enteredFactor:
      'The cold correction factor is used as entered and must cover the site’s lowest temperature.',
    identicalStrings:
      'All strings are identical and share one MPPT input. Current is that of standard test conditions.',
    iscFactor: 'Isc is multiplied by {{factor}} for sun stronger than test conditions.',
    shortCircuitNotChecked: 'Short-circuit current was not checked.',
    hotVoltageNotChecked: 'The MPPT minimum voltage was not checked.',
  },
};
