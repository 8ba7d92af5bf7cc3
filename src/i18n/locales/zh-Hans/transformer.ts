import type { transformer as source } from '../en/transformer';

export const transformer: typeof source = {
  name: '变压器容量与电流',
  summary: '满载电流、短路电流与负载率',
  rating: '容量',
  ratedPower: '额定容量',
  ratedSecondaryCurrent: '二次侧额定电流',
  secondaryVoltage: '二次侧电压',
  secondaryLineVoltage: '二次侧线电压',
  primaryVoltage: '一次侧电压',
  primaryLineVoltage: '一次侧线电压',
  impedance: '阻抗电压',
  impedanceHint: '即铭牌上的 Uk%，用于计算短路电流。',
  load: '负荷',
  loadModes: {
    none: '不计负荷',
    activePower: 'kW 和 cos φ',
  },
  loadCurrent: '二次侧负荷电流',
  secondaryFullLoadCurrent: '二次侧满载电流',
  primaryFullLoadCurrent: '一次侧满载电流',
  caption: '{{system}}\u00A0· {{rating}}\u00A0· 二次侧\u00A0{{voltage}}',
  faultCurrent: '二次侧短路电流',
  loading: '负载率',
  spareCapacity: '剩余容量',
  loadOfRating: '{{load}} / {{rating}}',
  otherCurrents: '其他电流',
  warnings: {
    transformerOverloaded: {
      title: '过载，负载率 {{loading}}',
      body: '负荷 {{load}} 比额定容量 {{rating}} 高出 {{excess}}，会使绝缘过热。请减少负荷、进行无功补偿或改用更大容量的变压器。',
    },
  },
  assumptions: {
    ratedVoltage: '变压器在额定电压、额定分接下运行，忽略损耗和励磁电流。',
    infiniteSource:
      '短路电流为二次侧端子处金属性短路的对称值，按无穷大电源计算，不计电动机反馈。电动机反馈和阻抗偏差会使其增大。',
    centerTapFault: '按整个绕组两端短路计算。二次侧带中心抽头时，相线对中性线短路电流可能更大。',
    noDerating: '负载率按视在功率与铭牌容量之比计算，未考虑环境温度、海拔和谐波降容。',
    balancedLoad: '负荷三相平衡。即使总负荷未超过额定容量，某一相仍可能过载。',
  },
};
