import type { instrumentTransformer as source } from '../en/instrumentTransformer';

export const instrumentTransformer: typeof source = {
  primary: '一次侧',
  secondary: '二次侧',
  ratedPrimary: '一次额定值',
  ratedSecondary: '二次额定值',
  measuredSecondary: '二次实测值',
  expected: '理论值',
  expectedSide: { primary: '一次侧理论值', secondary: '二次侧理论值' },
  measured: '实测值',
  tolerance: '允许误差',
  ratio: '变比',
  ratioError: '比差',
  shareOfRating: '额定值占比',
  toleranceCaption: '允许误差 ±{{tolerance}}',
  figureTitle: '与铭牌额定值对比',
  figureNote: '标线为额定值。',
  valueOfRating: '{{value}} / {{rating}}',
  captions: {
    primary: '变比\u00A0{{nameplate}}\u00A0· 一次侧\u00A0{{value}}',
    secondary: '变比\u00A0{{nameplate}}\u00A0· 二次侧\u00A0{{value}}',
  },
  ratingsSwapped: {
    title: '额定值可能填反',
    body: '{{nameplate}} 的二次额定值大于一次额定值，这种情况很少见。如果铭牌为 {{swapped}}，请对调后重新计算。',
  },
  assumptions: {
    fieldCheck: '比差包含两侧仪表的误差，且要求同时读数。这是现场核对，不是准确级试验。',
  },
  ct: {
    name: '电流互感器变比',
    summary: '一次与二次电流',
    primaryValue: '一次电流',
    secondaryValue: '二次电流',
    ratingHint: '多变比互感器请按实际接入的抽头填写。',
    idealTransformer: '按理想电流互感器计算：一次匝数与铭牌一致，未饱和，二次负荷不超过额定值。',
    ctOpenSecondary: {
      title: '运行中的电流互感器二次侧严禁开路',
      body: '开路可产生数千伏高压，危及生命。拆除仪表或继电器前，应先在试验端子处可靠短接。带电运行的电流互感器二次侧严禁开路，即使瞬间开路也可能引发电弧并损坏互感器。二次回路不得装设熔断器，并应保持一点接地。',
    },
    aboveRating: {
      title: '{{value}} 超过额定值 {{rating}}',
      body: '一次电流为额定值的 {{share}}。互感器可能过热，或因饱和而读数偏低。请核对其额定连续热电流，或改用更大的变比。',
    },
    ratioErrorExceeded: {
      title: '比差 {{error}} 超出 ±{{tolerance}}',
      body: '二次实测 {{measured}}，应为 {{expected}}。请检查抽头、一次穿心匝数、二次负荷，以及是否有短接片未退出。',
    },
  },
  pt: {
    name: '电压互感器变比',
    summary: '一次与二次电压',
    primaryValue: '一次电压',
    secondaryValue: '二次电压',
    ratingHint: '铭牌带 /√3 时，两个额定值应同时除以 √3 或都不除。',
    idealTransformer:
      '按理想电压互感器计算，二次负荷不超过额定值。额定值与读数基准一致：同为线电压或同为相电压。',
    ptShortedSecondary: {
      title: '运行中的电压互感器二次侧严禁短路',
      body: '短路电流可在数秒内使其烧毁甚至爆裂。带电运行的电压互感器二次侧严禁短路，二次回路应装设熔断器并保持一点接地。加试验电压前应先断开二次回路，否则反送电会在一次侧产生高电压。',
    },
    aboveRating: {
      title: '{{value}} 超过额定值 {{rating}}',
      body: '一次电压为额定值的 {{share}}。请确认两者同为线电压或同为相电压，再与铭牌上的连续额定电压因数比较。',
    },
    ratioErrorExceeded: {
      title: '比差 {{error}} 超出 ±{{tolerance}}',
      body: '二次实测 {{measured}}，应为 {{expected}}。请检查抽头、熔断器、二次负荷，并确认两侧读数同为线电压或同为相电压。',
    },
  },
};
