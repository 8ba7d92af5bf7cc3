import type { threePhasePower as source } from '../en/threePhasePower';

export const threePhasePower: typeof source = {
  name: '三相功率',
  summary: '求功率、电流或电压',
  power: '功率',
  caption: '{{system}}\u00A0· {{voltage}}\u00A0· 功率因数\u00A0{{powerFactor}}',
  assumptions: {
    balancedLoad: '三相电流平衡，电压为线电压。',
    singlePhaseLoad: '负荷为单相，电压为负荷两端电压。',
    sinusoidal: '电压和电流为稳态正弦波。功率指输入电功率，而非电动机轴功率。',
  },
};
