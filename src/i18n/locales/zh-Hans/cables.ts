import type { cables as source } from '../en/cables';

export const cables: typeof source = {
  examplePack: {
    name: '示例电缆库',
    sourceNote:
      '仅作示例，并非取自规范表格。电阻按 75 °C 电阻率计算并计入 2 % 绞合系数；电抗取标称值 0.1 Ω/km；载流量为有意取低的估算值。实际工程请使用您自己的电缆数据。',
  },
  voltageDrop: {
    name: '电压降',
    summary: '压降、损耗和最大长度',
    run: '线路',
    dropInVolts: '压降值',
    atLoad: '负荷端电压',
    loadVoltage: '负荷端电压',
    powerLoss: '功率损耗',
    longestRun: '最大长度',
    longestRunWithinLimits: '限值内最大长度',
  },
  cableSizing: {
    name: '电缆选型',
    summary: '按载流量和压降选截面',
    criteria: {
      ampacity: '由载流量决定',
      drop: '由电压降决定',
      both: '由载流量和电压降共同决定',
      missingData: '较小规格缺少数据',
      smallestListed: '所列规格中已是最小',
    },
  },
  evFeeder: {
    name: '充电桩馈线',
    summary: '比较充电桩的供电导线',
    chargerCurrent: '单台电流',
    chargerCurrentHint: '填单台充电桩铭牌上的交流输入电流，而非断路器额定值或直流输出电流。',
    chargerCount: '充电桩数量',
    conductors: '备选导线',
    chargers_one: '{{current}} 充电桩',
    chargers_other: '{{count}} 台 {{current}} 充电桩',
  },
  installationSection: '敷设条件与限值',
  fields: {
    length: '单程长度',
    parallelSetCount: '并联根数',
    deratingFactor: '校正系数',
    upstreamDropPercent: '上级压降',
    branchLimitPercent: '本段限值',
    totalLimitPercent: '总限值',
    continuousLoadFactor: '连续负荷系数',
  },
  summaries: {
    branchLimit: '本段压降\u00A0≤\u00A0{{value}}',
    totalLimit: '总压降\u00A0≤\u00A0{{value}}',
    continuousLoadFactor: '连续负荷\u00A0×\u00A0{{value}}',
  },
  hints: {
    deratingFactor: '校正系数与载流量相乘，应同时计入环境温度和成束敷设的影响。',
    upstreamDropPercent: '从电源到本段线路起点已产生的压降。',
    limits: '本段 3 %、合计 5 % 为常用参考值，请按项目要求填写。',
    continuousLoadFactor:
      '此为可修改的假设值，连续负荷常取 1.25。仅用于载流量校核，不用于压降计算。',
  },
  errors: {
    factorAsPercent: '请输入系数而非百分数。是否应为 {{suggestion}}？',
    dropExceedsSupply: '压降将达电源电压的 {{totalDrop}}，负荷端已无电压。请检查长度、电流和导线。',
  },
  conductor: '导线',
  pack: '电缆库',
  sourceNote: '数据出处',
  area: '截面积',
  resistance: '电阻',
  reactance: '电抗',
  ampacity: '载流量',
  usableAmpacity: '校正后载流量',
  ampacityMargin: '载流量裕量',
  designCurrent: '计算电流',
  drop: '电压降',
  totalDrop: '总压降',
  totalWithUpstream: '上级压降 {{upstreamDrop}} 加本段压降 {{drop}}，合计 {{totalDrop}}',
  totalWithoutUpstream: '仅本段压降已达 {{drop}}',
  shortDrop: '压降',
  shortMargin: '载流量裕量',
  notGiven: '未提供',
  unknown: '未知',
  oneWay: '单程\u00A0{{length}}',
  parallelSets: '{{setCount}}\u00A0根并联',
  labelWithConductor: '{{label}}\u00A0· {{conductor}}',
  smallestToPass: '满足限值的最小规格',
  verdict: {
    nonePasses: '均超限',
    noneConfirmed: '无法确认',
    nearest: '所有方案均有超限。以下数据来自最接近限值的 {{conductor}}。',
    ampacityMissing: '{{conductor}} 缺少载流量，未校核电流。请在“电缆库”中补充。',
    reactanceMissing: '{{conductor}} 缺少电抗，压降仅为下限。请在“电缆库”中补充。',
  },
  load: {
    title: '负荷',
    loadCurrent: '负荷电流',
  },
  options: {
    gaugeNote: '色条越过标线即为超限。',
    showAll: '查看全部 {{total}} 种',
    all: '全部导线',
  },
  status: {
    failsAmpacity: '载流量不足',
    dropExceedsSupply: '压降超过电源电压',
    branchDropExceeded: '压降超过 {{limit}}',
    totalDropExceeded: '总压降超过 {{limit}}',
    ampacityMissing: '缺少载流量',
    reactanceMissing: '缺少电抗',
  },
  checks: {
    branchDrop: '本段压降',
    ampacity: '电流与载流量',
    guidanceLimit: '参考限值 {{limit}}',
    ampacityLimit: '校正后载流量 {{limit}}',
    ampacityMissing: '电缆库未提供载流量',
  },
  steps: {
    resistiveDrop: '不计电抗的电压降（下限）',
    dropPercent: '压降百分数',
    allowedDrop: '两项限值下本段允许的压降',
    requiredSetCount: '所需并联根数',
  },
  advice: {
    largerConductor: '请改用比 {{conductor}} 更大的截面。',
    parallelSets:
      '请改用更大截面，或至少 {{setCount}} 根 {{conductor}} 并联，并计入成束敷设的校正系数。',
  },
  warnings: {
    ampacityExceeded: {
      title: '载流量不足，还差 {{excess}}',
      body: '{{conductor}} 校正后载流量为 {{ampacity}}，低于所需的 {{current}}，可能过热。请加大截面。',
    },
    branchDropExceeded: {
      title: '本段压降超过 {{limit}}',
      body: '请加大截面或缩短线路。{{conductor}} 的本段压降为 {{drop}}，参考限值为 {{limit}}。',
    },
    totalDropExceeded: {
      title: '总压降超过 {{limit}}',
      body: '请加大截面或缩短线路。{{breakdown}}，总压降参考限值为 {{limit}}。',
    },
    approximationInvalid: {
      title: '压降超过 {{limit}} 时公式不再可靠',
      body: '压降达 {{drop}} 时近似公式不再成立，负荷电流也会偏离输入值。请核对长度及其单位，或加大截面。',
    },
    dropExceedsSupply: {
      title: '负荷端将没有电压',
      body: '采用 {{conductor}} 时压降将达电源电压的 {{totalDrop}}。请核对长度、电流及其单位。',
    },
    reactanceMissing: {
      title: '实际压降会更大',
      body: '电缆库未提供 {{conductor}} 的电抗。功率因数为 {{powerFactor}} 时压降为 {{drop}}，大截面导线的实际值可能高出很多。请补充电抗后重新计算。',
    },
    noConductorPasses: {
      title: '没有满足限值的导线',
      body: '{{advice}}',
    },
    resistanceTooLow: {
      title: '请核对电阻值',
      body: '{{resistance}} 低于 {{conductor}} 可能的电阻值，显示的压降偏低。请在“电缆库”中核对数值及其单位（Ω/km 或 Ω/kft）。',
    },
    noDropAllowance: {
      title: '上级压降已用尽总限值',
      body: '上级压降 {{upstreamDrop}} 已用尽 {{limit}} 的总限值，任何导线都会超限。请先降低上级压降。',
    },
  },
  assumptions: {
    continuousLoad:
      '载流量按 {{designCurrent}}（负荷电流 × {{factor}}）校核，该系数为可修改的假设值。压降按负荷电流 {{loadCurrent}} 计算。',
    simultaneousCharging: '所有充电桩位于线路末端、接于相同相别并同时满载运行，未考虑负荷管理。',
    balancedLoad: '负荷三相平衡、呈感性且位于线路末端。电压和压降均为线电压值。',
    twoWireCircuit: '负荷呈感性且位于线路末端。系数 2 对应往返两根同截面导线。',
    packValues: '电阻和电抗直接取自电缆库，未作温度修正。',
    guidanceLimits:
      '本段 {{branchLimit}}、合计 {{totalLimit}} 的限值仅供参考，适用规范可能另有规定。',
    upstreamDrop: '输入电压为电源端电压（未扣除上级压降），所有百分数均以其为基准。',
    equalSets: '各并联电缆完全相同且均分电流。成束敷设的影响仅通过校正系数计入。',
    screeningOnly: '未校核短路热稳定、过电流保护、端子额定值和电动机起动。',
  },
};
