export const powerFactor = {
  name: 'Power-factor correction',
  summary: 'Capacitor bank, resonance, payback',
  abbreviation: 'PF',
  tableHeading: '{{label}} ({{unit}})',
  caption: 'Needed to raise the power factor from {{initial}} to {{target}}',
  summaries: {
    stageSize: '{{value}}\u00A0stages',
    detuning: '{{value}}\u00A0reactor',
    impedance: 'Z\u00A0{{value}}',
    rate: 'Rate\u00A0{{value}}',
    cost: 'Cost\u00A0{{value}}',
  },
  highlights: {
    bank: 'Bank',
    achievedPowerFactor: 'PF with bank',
  },
  comparison: {
    title: 'Before and after',
    quantity: 'Quantity',
    target: 'At target',
    withBank: 'With bank',
    note: 'Reaching the target releases {{capacity}} and cuts upstream I²R losses by {{losses}}.',
  },
  load: {
    mode: 'What do you know?',
    modes: {
      activePower: 'kW and PF',
      utilityBill: 'Utility bill',
      measured: 'V, A and PF',
      apparentPower: 'kVA and PF',
      reactivePower: 'kW and kvar',
    },
    activeEnergy: 'Active energy',
    activeEnergyHint: 'Use the month with the lowest power factor.',
    reactiveEnergy: 'Reactive energy',
    peakDemand: 'Peak demand',
    operatingHours: 'Operating hours',
    operatingHoursHint:
      'Hours under load in the billing period. Not needed if you enter peak demand.',
    initialPowerFactor: 'Present PF',
    bankOffHint: 'With the bank off.',
    targetPowerFactor: 'Target PF',
    averagePower: 'Average active power',
    initialApparentPower: 'Apparent power now',
    initialReactivePower: 'Reactive power now',
    targetReactivePower: 'Reactive power at the target',
    targetApparentPower: 'Apparent power at the target',
    compensation: 'Required compensation',
    releasedCapacity: 'Capacity released',
    lossReduction: 'Loss reduction',
  },
  supply: {
    title: 'Supply',
    description: 'Currents and capacitance',
    frequency: 'Frequency',
    detailsTitle: 'Capacitors for {{compensation}}',
    initialCurrent: 'Line current now',
    targetCurrent: 'Line current at the target',
    capacitorCurrent: 'Capacitor current',
    capacitance: 'Capacitance',
    starCapacitance: 'Capacitance per phase, wye',
    deltaCapacitance: 'Capacitance per phase, delta',
  },
  bank: {
    title: 'Capacitor bank',
    description: 'Stages and reactors',
    stageSize: 'Stage size',
    stageCount: 'Installed stages',
    stageCountHint:
      'Only for an existing bank. Enter the present PF as measured with the bank off.',
    detuning: 'Detuning reactor',
    detuningSuggestion: 'This field is a percentage.',
    minimumLoad: 'Minimum load',
    minimumLoadHint: 'Checks for overcorrection at night or on weekends.',
    capacitorVoltage: 'Capacitor rated voltage',
    capacitorVoltageHint:
      'Fill in the voltage or frequency if the stage size is nameplate kvar. Leave both blank if it is the kvar delivered on your supply.',
    capacitorFrequency: 'Capacitor rated frequency',
    stages_one: '{{count}} stage',
    stages_other: '{{count}} stages',
    leading: '{{powerFactor}} lead',
    detuningRatio: 'Detuning factor',
    stageOutput: 'Output per stage',
    requiredStageCount: 'Stages needed',
    bankOutput: 'Bank output',
    achievedReactivePower: 'Reactive power with the bank',
    achievedApparentPower: 'Apparent power with the bank',
    achievedPowerFactor: 'Power factor with the bank',
    achievedCurrent: 'Line current with the bank',
    bankCurrent: 'Bank current',
    conductorCurrent: 'Conductor ampacity (135 %)',
    tuningOrder: 'Tuning order',
    tuningFrequency: 'Tuning frequency',
    terminalVoltage: 'Capacitor terminal voltage',
    minimumReactivePower: 'Reactive power at minimum load',
    minimumLoadStageCount: 'Stages that may stay in at minimum load',
    keepNoStage:
      'No stage may stay in: switch the whole bank off at that load, or use smaller stages.',
    keepStages_one: 'At most {{count}} stage may stay in; switch the rest off automatically.',
    keepStages_other: 'At most {{count}} stages may stay in; switch the rest off automatically.',
  },
  stageTable: {
    title: 'Bank, stage by stage',
    inService: 'In service',
    order: 'Resonant order',
    orderAtMost: 'Order, at most',
    output: 'Output',
    stepLabel: '{{quantity}} with {{stages}} in',
    note: 'The steps below work through the first row, the last and any near resonance. The other rows use the same formulas.',
  },
  harmonics: {
    title: 'Transformer and harmonics',
    description: 'Check for resonance',
    rating: 'Transformer rating',
    impedance: 'Transformer impedance',
    upstreamPower: 'Upstream short-circuit power',
    upstreamPowerHint: 'Ask the utility. Without it, the real resonant order is lower than shown.',
    nonlinearLoad: 'Nonlinear load',
    nonlinearLoadHint: 'Drives, rectifiers, UPS and LED lighting.',
    shortCircuitPower: 'Short-circuit power',
    order: 'Resonant order',
    fullOrder: 'Resonant order, full bank',
    voltageRise: 'Voltage rise',
    riseUnknown:
      'The true rise is higher. Enter the upstream short-circuit power to check it against the common guidance of {{limit}}.',
    riseGuidance: 'Common guidance: up to {{limit}}',
    initialLoading: 'Transformer loading before',
    correctedLoading: 'Transformer loading after',
    ordinals: {
      h3: '3rd',
      h5: '5th',
      h7: '7th',
      h11: '11th',
      h13: '13th',
    },
    and: '{{first}} and {{last}}',
    singleOrder: 'order {{order}} ({{inService}})',
    orderRange: 'orders {{firstOrder}} to {{order}} ({{firstStageCount}} to {{inService}})',
    advice:
      'Resonance amplifies harmonic currents and can destroy capacitors. Measure the harmonics on site, and consider 7 % detuning reactors, or 14 % where third harmonic is present.',
    thirdAdvice:
      'Resonance near order 3 is normal for 5.67 % and 7 % reactors. It matters only where third harmonic is present; use 14 % reactors there.',
    nearHarmonic: 'Within 0.5 of the {{harmonic}} harmonic',
    tunedBelowThird: 'The reactor is tuned below the 3rd harmonic',
    clearOfHarmonics: 'Clear of orders 3, 5, 7, 11 and 13',
    upstreamNeeded: 'The true order is lower. Enter the upstream short-circuit power to check it.',
  },
  guidance: {
    title: 'Common guidance',
    bankShare: 'Bank vs. transformer kVA',
    switching: 'Switching',
    automaticBank: 'Automatic',
    fixedBank: 'Fixed or automatic',
    nonlinearShare: 'Nonlinear load vs. transformer kVA',
    capacitorType: 'Capacitor type',
    standardCapacitors: 'Standard',
    overratedCapacitors: 'Overrated',
    detunedCapacitors: 'Detuned',
    harmonicFilters: 'Filter study needed',
  },
  savings: {
    title: 'Savings',
    description: 'Payback on your utility bill',
    tariffType: 'Billing method',
    tariffs: {
      kvaDemand: {
        name: 'kVA demand',
        description: 'A monthly charge for each kVA',
        rate: 'Monthly rate per kVA',
      },
      adjustedDemand: {
        name: 'Adjusted kW demand',
        description: 'Billed kW rises when the PF is below a threshold',
        rate: 'Monthly rate per kW',
      },
      excessReactiveEnergy: {
        name: 'Excess reactive energy',
        description: 'A charge for each kvarh above an allowance; needs a utility bill',
        rate: 'Rate per kvarh',
      },
    },
    rate: 'Rate',
    threshold: 'Threshold PF',
    thresholdHint: 'The utility charges extra below this power factor.',
    installedCost: 'Installed cost',
    installedCostHint: 'In the same currency as the rate.',
    initialCharge: 'Monthly charge before',
    correctedCharge: 'Monthly charge after',
    monthlySaving: 'Monthly savings',
    yearlySaving: 'Annual savings',
    payback: 'Payback',
    paybackInMonths: 'Payback, in months',
    months_one: '{{months}} month',
    months_other: '{{months}} months',
    thresholdAlreadyMet:
      'The present PF of {{powerFactor}} already meets the threshold of {{threshold}}, so there is no penalty to remove. Check the threshold on your bill.',
    bankTooLarge:
      'The bank leads by at least as much as the load lags now, so the charge does not fall. Use fewer or smaller stages.',
    bankTooSmall:
      'The correction is too small to change the charge. Raise the target or use a larger bank.',
  },
  errors: {
    noCorrectionNeeded:
      'The present PF of {{powerFactor}} already meets this target, so no correction is needed.',
    leadingLoad:
      'A negative value means a leading load, which capacitors would make worse. Enter the lagging value.',
    tooManyStages:
      '{{compensation}} would take {{stageCount}} stages, and the limit is {{limit}}. Enter a larger stage.',
    minimumLoadAboveLoad: 'The minimum load cannot exceed the load of {{load}}.',
    tariffNeedsBill:
      'This billing method needs your energy use. Choose “Utility bill” at the top, or another method.',
  },
  warnings: {
    leadingPowerFactor: {
      title: 'The full bank overcorrects',
      body: 'The bank delivers {{bank}} and the load draws {{load}}, so the PF becomes {{powerFactor}} leading. That raises the voltage and may be penalized. Use fewer or smaller stages.',
    },
    targetNotReached: {
      title: 'The bank misses the target',
      body: 'The bank delivers {{bank}} of the {{compensation}} needed, so the PF reaches {{powerFactor}} instead of {{target}}. Add stages, or clear the installed stages to size a new bank.',
    },
    capacitorOvervoltage: {
      title: 'Capacitor voltage above its rating',
      body: 'The capacitors see {{voltage}} but are rated {{rating}}, which shortens their life. Choose a rating above {{voltage}}, with a margin for harmonics and supply tolerance.',
    },
    leadingAtMinimumLoad: {
      title: 'Overcorrection at minimum load',
      body: 'At {{minimumLoad}} the load draws {{load}}, less than the bank’s {{bank}}. {{advice}}',
    },
    harmonicResonance: {
      title: 'Resonance near the {{harmonics}}',
      body: '{{advice}} The capacitors resonate at {{resonances}}.',
    },
    voltageRise: {
      title: 'Large voltage rise',
      body: 'With all capacitors in, the voltage rise is {{rise}}; common guidance is up to {{limit}}. Switch the capacitors in stages with the load, and check the transformer tap.',
    },
    transformerOverloaded: {
      title: 'Transformer overloaded after correction',
      body: 'Loading goes from {{before}} to {{after}} of the rating. Reduce the load, bring the PF closer to 1, or use a larger transformer.',
    },
    overloadedWithoutCapacitors: {
      title: 'Transformer overloaded without the capacitors',
      body: 'Correction lowers the loading from {{before}} to {{after}}, but the overload returns whenever the capacitors are off. Plan to shed load if they trip.',
    },
    noSaving: {
      title: 'No savings, so no payback',
      body: '{{reason}}',
    },
    demandTooLow: {
      title: 'Check the peak demand',
      body: '{{energy}} at a peak of {{demand}} takes more than two months. Unless the bill covers that long, the demand or the energy is mistyped, and the compensation is wrong.',
    },
    billLongerThanMonth: {
      title: 'The bill covers more than a month',
      body: 'A month has at most 744 h and you entered {{hours}}, so the monthly savings are overstated. Enter one month’s energy and hours.',
    },
  },
  assumptions: {
    displacementOnly:
      'Capacitors correct the displacement power factor only, not distortion from harmonics.',
    storedCharge:
      'Capacitors hold a dangerous charge after disconnection. Wait for them to discharge and test before touching.',
    generatorSupply:
      'Capacitors should be off on generator supply, where a leading load can cause overvoltage.',
    steadyLoad: 'The load is steady and lagging, and correction does not change its active power.',
    balancedLoad: 'The three phases are balanced, and the voltage is line to line.',
    averagePowerFactorAtPeak: 'The bill’s average power factor is assumed to hold at peak demand.',
    averageLoad:
      'The load is the average over the operating hours. The bill’s average power factor is assumed to hold at peak, where more kvar is needed.',
    deliveredStageSize:
      'The stage size is what one stage delivers on this supply, including any reactor.',
    nameplateStageSize:
      'The stage size is the capacitor’s nameplate value at {{voltage}} and {{frequency}}.',
    existingBank: 'The present power factor is the one with the installed bank off.',
    conductorSizing:
      'Common guidance sizes capacitor conductors for 135 % of the bank current. Some codes ask for 150 %.',
    reactorVoltage:
      'A reactor raises the capacitor voltage above the supply voltage, and harmonics add to it. Rate the capacitors for both.',
    minimumLoadPowerFactor: 'The minimum load has the present power factor.',
    infiniteSource:
      'The network behind the transformer is taken to have no impedance. The true resonant orders are lower, and the voltage rise is higher.',
    resonanceScreening:
      'As common guidance, resonance within 0.5 of order 3, 5, 7, 11 or 13 is flagged. Motors, cables and other capacitors shift it, so this does not replace a harmonic study.',
    automaticBank:
      'Common guidance: use an automatic bank when the capacitors exceed 15 % of the transformer rating.',
    fixedBank:
      'Common guidance: a fixed bank can serve up to 15 % of the transformer rating, if it does not overcorrect at light load.',
    standardCapacitors:
      'Common guidance: standard capacitors suit a nonlinear load of up to 15 % of the transformer rating.',
    overratedCapacitors:
      'Common guidance: use overrated capacitors for a nonlinear load of 15 to 25 % of the transformer rating.',
    detunedCapacitors:
      'Common guidance: use detuning reactors for a nonlinear load of 25 to 50 % of the transformer rating.',
    harmonicFilters:
      'Common guidance: a nonlinear load above 50 % of the transformer rating calls for a harmonic filter study.',
    simplePayback:
      'Every month is billed at this load and rate. Savings leave out interest, maintenance, taxes and changes in losses.',
    monthlyBill: 'The bill covers one month, and the corrected power factor holds throughout it.',
    leadingIsBilled:
      'The full bank stays in, and a leading power factor is billed like a lagging one of the same value.',
  },
};
