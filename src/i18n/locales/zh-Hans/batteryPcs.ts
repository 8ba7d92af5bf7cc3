import type { batteryPcs as source } from '../en/batteryPcs';

export const batteryPcs: typeof source = {
  name: '电池与储能变流器',
  summary: '核对电池与 PCS 的电压和功率',
  usableWindow: '可用直流电压范围',
  voltageWindow: '电压范围',
  mismatch: '不匹配',
  usableMinimum: '可用最低电压',
  usableMaximum: '可用最高电压',
  dcPower: '所需直流功率',
  peakCurrent: '最大直流电流',
  fields: {
    batteryMinimumVoltage: '电池最低电压',
    batteryMaximumVoltage: '电池最高电压',
    batteryPower: '电池额定功率',
    batteryPowerHint: '指持续放电功率，不是以 kWh 计的容量。',
    pcsMinimumVoltage: 'PCS 最低直流电压',
    pcsMaximumVoltage: 'PCS 最高直流电压',
    pcsPower: 'PCS 交流功率',
    efficiency: 'PCS 效率',
  },
  checks: {
    battery: {
      minimum: '电池最低电压',
      maximum: '电池最高电压',
    },
    pcs: {
      minimum: 'PCS 下限 {{limit}}',
      maximum: 'PCS 上限 {{limit}}',
    },
    batteryRating: '电池额定功率 {{limit}}',
  },
  figure: {
    title: '直流电压范围',
    battery: '电池',
    pcs: 'PCS',
    note: '标线为 PCS 的上下限，电池电压范围应位于两者之间。',
  },
  errors: {
    minimumAboveMaximum: '最低值大于最高值 {{limit}}，请检查两者是否填反。',
    efficiencyAsFraction: '效率请按百分数输入。是否应为 {{suggestion}}？',
  },
  warnings: {
    noVoltageOverlap: {
      title: '电压范围没有重叠',
      body: '电池电压为 {{batteryRange}}，PCS 为 {{pcsRange}}，不得直接连接。请调整串联模组数或更换 PCS。',
    },
    batteryVoltageTooHigh: {
      title: '电池电压 {{value}} 超过 PCS 上限 {{limit}}',
      body: '电池充满时可能损坏 PCS。请减少串联模组数，或改用上限不低于 {{value}} 的 PCS。',
    },
    capacityOutOfReach: {
      title: '{{limit}} 以下的容量无法利用',
      body: 'PCS 在 {{limit}} 时停机，而电池可放电至 {{value}}。请根据放电曲线核算损失的容量，或改用下限更低的 PCS。',
    },
    batteryPowerExceeded: {
      title: 'PCS 所需功率超过电池额定功率 {{limit}}',
      body: '满功率时 PCS 需要 {{value}}，可能触发电池保护。请在设置中限制 PCS 功率，或增加并联电池簇。',
    },
  },
  assumptions: {
    nameplatePreCheck:
      '本结果仅为铭牌参数预校核，不是系统设计。未考虑直流电流限值、充电工况、温度降额、保护和 BMS 通信。',
    lossless: '效率按 {{efficiency}} 计。实际损耗会使直流功率和电流增大，建议输入规格书中的数值。',
    efficiency: 'PCS 放电效率恒为 {{efficiency}}。',
    fullPower: '最大电流按 PCS 满功率、可用最低电压计算。部分变流器在该电压下会降额。',
  },
};
