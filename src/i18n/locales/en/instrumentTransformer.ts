export const instrumentTransformer = {
  primary: 'Primary',
  secondary: 'Secondary',
  ratedPrimary: 'Rated primary',
  ratedSecondary: 'Rated secondary',
  measuredSecondary: 'Measured secondary',
  expected: 'Expected',
  expectedSide: { primary: 'Primary, expected', secondary: 'Secondary, expected' },
  measured: 'Measured',
  tolerance: 'Tolerance',
  ratio: 'Ratio',
  ratioError: 'Ratio error',
  shareOfRating: 'Percent of rating',
  toleranceCaption: 'Tolerance ±{{tolerance}}',
  figureTitle: 'Compared with nameplate',
  figureNote: 'The mark is the rated value.',
  valueOfRating: '{{value}} of {{rating}}',
  captions: {
    primary: '{{nameplate}} with {{value}} on the primary',
    secondary: '{{nameplate}} with {{value}} on the secondary',
  },
  ratingsSwapped: {
    title: 'The ratings look swapped',
    body: '{{nameplate}} has a secondary rating above its primary, which is rare. If the nameplate reads {{swapped}}, exchange the two and calculate again.',
  },
  assumptions: {
    fieldCheck:
      'The ratio error includes the error of both meters and needs readings taken at the same moment. It is a field check, not an accuracy-class test.',
  },
  ct: {
    name: 'CT ratio',
    summary: 'Primary and secondary current',
    primaryValue: 'Primary current',
    secondaryValue: 'Secondary current',
    ratingHint: 'On a multi-ratio CT, use the tap that is connected.',
    idealTransformer:
      'The CT is ideal: the primary turns of its nameplate, no saturation, and a burden within its rating.',
    ctOpenSecondary: {
      title: 'Never open an energized CT secondary',
      body: 'It can reach thousands of volts and kill. Short it at a shorting block before you disconnect a meter or relay. The secondary of an energized CT must never be open-circuited, even briefly: it can also start an arc and destroy the CT. Never fuse it, and keep it grounded at one point.',
    },
    aboveRating: {
      title: '{{value}} is above the {{rating}} rating',
      body: 'The primary current is {{share}} of the rating. The CT may overheat, or saturate and read low. Check its continuous rating factor, or use a higher ratio.',
    },
    ratioErrorExceeded: {
      title: 'Ratio error of {{error}} is outside ±{{tolerance}}',
      body: 'The secondary measured {{measured}} where {{expected}} is expected. Check the tap, the number of primary turns, the burden, and that no shorting link is still in place.',
    },
  },
  pt: {
    name: 'PT ratio',
    summary: 'Primary and secondary voltage',
    primaryValue: 'Primary voltage',
    secondaryValue: 'Secondary voltage',
    ratingHint: 'If the nameplate shows /√3, include it in both ratings or in neither.',
    idealTransformer:
      'The PT is ideal, with a burden within its rating. Ratings and readings share one basis: all line to line or all line to neutral.',
    ptShortedSecondary: {
      title: 'Never short-circuit a PT secondary',
      body: 'A short can burn out or rupture the PT within seconds. The secondary of an energized PT must never be short-circuited, so keep it fused, and grounded at one point. Isolate it before you apply a test voltage, because a back-fed secondary puts full voltage on the primary.',
    },
    aboveRating: {
      title: '{{value}} is above the {{rating}} rating',
      body: 'The primary voltage is {{share}} of the rating. Check that both are line to line or both line to neutral, then compare it with the continuous voltage factor on the nameplate.',
    },
    ratioErrorExceeded: {
      title: 'Ratio error of {{error}} is outside ±{{tolerance}}',
      body: 'The secondary measured {{measured}} where {{expected}} is expected. Check the tap, the fuses, the burden, and that both readings are line to line or both line to neutral.',
    },
  },
};
