import type { cables as source } from '../en/cables';

export const cables: typeof source = {
  examplePack: {
    name: '示例电缆库',
    sourceNote:
      '仅作示例，并非取自规范表格。电阻按 75 °C 电阻率计算并计入 2 % 绞合系数；电抗取标称值 0.1 Ω/km；载流量为有意取低的估算值。实际工程请使用您自己的电缆数据。',
  },
};
