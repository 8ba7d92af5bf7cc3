import type { form as source } from '../en/form';

export const form: typeof source = {
  phaseCount: '相数',
  singlePhase: '单相',
  threePhase: '三相',
  voltage: '电压',
  lineVoltage: '线电压',
  current: '电流',
  powerFactor: '功率因数',
  activePower: '有功功率',
  apparentPower: '视在功率',
  reactivePower: '无功功率',
  solveFor: '求解',
  conversionStep: '{{label}}：{{fromUnit}} 换算为 {{toUnit}}',
  lineVoltageSuggestion: '{{voltage}} 通常是相电压。',
  useValue: '改用 {{value}}',
  warnings: {
    lineToNeutralVoltage: {
      title: '{{voltage}} 通常是相电压',
      body: '三相公式需使用线电压。如果 {{voltage}} 是对中性线测得的，本结果会相差 √3 倍或更多。请输入 {{lineVoltage}} 后重新计算。',
    },
  },
};
