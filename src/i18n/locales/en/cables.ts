export const cables = {
  examplePack: {
    name: 'Example pack',
    sourceNote:
      'Illustration only; not from a code table. Resistance is calculated from resistivity at 75 °C plus 2 % for stranding. Reactance is a nominal 0.1 Ω/km. Ampacity is a deliberately low estimate. Use your own cable data for real work.',
  },
  voltageDrop: {
    name: 'Voltage drop',
    summary: 'Drop, loss and longest run',
    run: 'Circuit',
    dropInVolts: 'Drop',
    atLoad: 'At the load',
    loadVoltage: 'Voltage at the load',
    powerLoss: 'Power loss',
    longestRun: 'Longest run',
    longestRunWithinLimits: 'Longest run within limits',
  },
  cableSizing: {
    name: 'Cable sizing',
    summary: 'Smallest size for ampacity and drop',
    criteria: {
      ampacity: 'Ampacity governs',
      drop: 'Voltage drop governs',
      both: 'Ampacity and drop both govern',
      missingData: 'A smaller size lacks data',
      smallestListed: 'No smaller size is listed',
    },
  },
  evFeeder: {
    name: 'EV feeder',
    summary: 'Compare conductors for chargers',
    chargerCurrent: 'Charger current',
    chargerCurrentHint:
      'The AC input current on one charger’s nameplate, not its breaker size or DC output.',
    chargerCount: 'Number of chargers',
    conductors: 'Conductors to compare',
    chargers_one: '{{current}} charger',
    chargers_other: '{{count}} chargers of {{current}}',
  },
  installationSection: 'Installation and limits',
  fields: {
    length: 'Length, one way',
    parallelSetCount: 'Parallel sets',
    deratingFactor: 'Derating factor',
    upstreamDropPercent: 'Upstream drop',
    branchLimitPercent: 'Branch limit',
    totalLimitPercent: 'Total limit',
    continuousLoadFactor: 'Continuous load factor',
  },
  summaries: {
    branchLimit: 'Branch\u00A0drop\u00A0≤\u00A0{{value}}',
    totalLimit: 'Total\u00A0≤\u00A0{{value}}',
    continuousLoadFactor: 'Continuous load\u00A0×\u00A0{{value}}',
  },
  hints: {
    deratingFactor:
      'Derating multiplies the ampacity, for ambient temperature and grouping together.',
    upstreamDropPercent: 'Already lost before the start of this run.',
    limits:
      '3 % for this run and 5 % in total are common guidance. Use the limits of your project.',
    continuousLoadFactor:
      'An assumption you can change; 1.25 is common for continuous loads. It affects ampacity only.',
  },
  errors: {
    factorAsPercent: 'Enter a factor, not a percentage. Did you mean {{suggestion}}?',
    dropExceedsSupply:
      'The drop would be {{totalDrop}} of the supply, leaving nothing at the load. Check the length, current and conductor.',
  },
  conductor: 'Conductor',
  pack: 'Cable pack',
  sourceNote: 'Source',
  area: 'Cross-section',
  resistance: 'Resistance',
  reactance: 'Reactance',
  ampacity: 'Ampacity',
  usableAmpacity: 'Usable ampacity',
  ampacityMargin: 'Ampacity margin',
  designCurrent: 'Design current',
  drop: 'Voltage drop',
  totalDrop: 'Total drop',
  totalWithUpstream: '{{upstreamDrop}} upstream and {{drop}} on this run make {{totalDrop}}',
  totalWithoutUpstream: 'This run alone drops {{drop}}',
  shortDrop: 'Drop',
  shortMargin: 'Amp margin',
  notGiven: 'Not given',
  unknown: 'Unknown',
  oneWay: '{{length}}\u00A0one\u00A0way',
  parallelSets: '{{setCount}}\u00A0parallel sets',
  labelWithConductor: '{{label}}\u00A0· {{conductor}}',
  smallestToPass: 'Smallest to pass',
  verdict: {
    nonePasses: 'None passes',
    noneConfirmed: 'None confirmed',
    nearest: 'Every option exceeds a limit. These figures are for the nearest, {{conductor}}.',
    ampacityMissing:
      '{{conductor}} has no ampacity, so its current was not checked. Add it under Cable packs.',
    reactanceMissing:
      '{{conductor}} has no reactance, so its drop is only a minimum. Add it under Cable packs.',
  },
  load: {
    title: 'Load',
    loadCurrent: 'Load current',
  },
  options: {
    gaugeNote: 'A bar past its mark is over the limit.',
    showAll: 'Show all {{total}} conductors',
    all: 'All conductors',
  },
  status: {
    failsAmpacity: 'Fails ampacity',
    dropExceedsSupply: 'Drop exceeds supply',
    branchDropExceeded: 'Drop above {{limit}}',
    totalDropExceeded: 'Total above {{limit}}',
    ampacityMissing: 'No ampacity given',
    reactanceMissing: 'No reactance given',
  },
  checks: {
    branchDrop: 'Branch drop',
    ampacity: 'Load vs. ampacity',
    guidanceLimit: 'Guidance limit {{limit}}',
    ampacityLimit: 'Usable ampacity {{limit}}',
    ampacityMissing: 'The pack gives no ampacity',
  },
  steps: {
    resistiveDrop: 'Voltage drop without reactance (at least)',
    dropPercent: 'Drop in percent',
    allowedDrop: 'Drop left for this run by both limits',
    requiredSetCount: 'Parallel sets needed',
  },
  advice: {
    largerConductor: 'Try a conductor larger than {{conductor}}.',
    parallelSets:
      'Try a larger conductor, or at least {{setCount}} parallel sets of {{conductor}} with a derating factor for their grouping.',
  },
  warnings: {
    ampacityExceeded: {
      title: 'Ampacity exceeded by {{excess}}',
      body: '{{conductor}} has a usable ampacity of {{ampacity}}, but needs {{current}} and could overheat. Choose a larger conductor.',
    },
    branchDropExceeded: {
      title: 'Voltage drop is above {{limit}}',
      body: 'Use a larger conductor or shorten the run. {{conductor}} drops {{drop}} on this run, against a guidance limit of {{limit}}.',
    },
    totalDropExceeded: {
      title: 'Total drop is above {{limit}}',
      body: 'Use larger conductors or shorter runs. {{breakdown}}, against a guidance limit of {{limit}} in total.',
    },
    approximationInvalid: {
      title: 'The formula is unreliable above {{limit}}',
      body: 'At a drop of {{drop}} the approximation no longer holds, and the load will not draw the current entered. Check the length and its unit, or choose a larger conductor.',
    },
    dropExceedsSupply: {
      title: 'No voltage would reach the load',
      body: 'With {{conductor}} the drop would be {{totalDrop}} of the supply. Check the length, the current and their units.',
    },
    reactanceMissing: {
      title: 'The real drop is higher',
      body: '{{conductor}} has no reactance in its pack. At a power factor of {{powerFactor}} the drop is {{drop}}, and can be much higher on a large conductor. Add the reactance to the pack and calculate again.',
    },
    noConductorPasses: {
      title: 'No conductor passes',
      body: '{{advice}}',
    },
    resistanceTooLow: {
      title: 'Check the resistance',
      body: '{{resistance}} is below what {{conductor}} can have, so the drop shown is too low. Check the value and its unit, Ω/km or Ω/kft, under Cable packs.',
    },
    noDropAllowance: {
      title: 'The upstream drop uses the whole limit',
      body: '{{upstreamDrop}} upstream leaves nothing of the {{limit}} total limit, so no conductor can pass. Reduce the upstream drop first.',
    },
  },
  assumptions: {
    continuousLoad:
      'Ampacity is checked at {{designCurrent}}, the load current × {{factor}}. That factor is an assumption that you can change. Drop is calculated at the load current, {{loadCurrent}}.',
    simultaneousCharging:
      'All chargers draw their full current at once, at the end of the run and on the same phases, with no load management.',
    balancedLoad:
      'The load is balanced, lagging and at the end of the run. Voltage and drop are line to line.',
    twoWireCircuit:
      'The load is lagging and at the end of the run. The factor 2 covers a return conductor of the same size.',
    packValues:
      'Resistance and reactance are used as the pack gives them, with no temperature correction.',
    guidanceLimits:
      'The limits of {{branchLimit}} for this run and {{totalLimit}} in total are guidance only; the governing code may differ.',
    upstreamDrop:
      'The voltage entered is the one at the source, before the upstream drop. Every percentage refers to it.',
    equalSets:
      'The parallel sets are identical and share the current equally. Their grouping counts only through the derating factor.',
    screeningOnly:
      'Short-circuit withstand, overcurrent protection, terminal ratings and motor starting are not checked.',
  },
};
