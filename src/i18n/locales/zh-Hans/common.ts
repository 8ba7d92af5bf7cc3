import type { common as source } from '../en/common';

export const common: typeof source = {
  listSeparator: '、',
  labelSeparator: '：',
  today: '今天',
  yesterday: '昨天',
  back: '返回',
  close: '关闭',
  cancel: '取消',
  done: '完成',
  save: '保存',
  delete: '删除',
  undo: '撤销',
  retry: '重试',
  discard: '放弃',
  keepEditing: '继续编辑',
  showMore: '展开',
  showLess: '收起',
  clearSearch: '清除搜索',
  disclaimer: {
    title: '免责声明',
    text: '本报告仅记录输入和计算结果，不构成批准、签章、验收或合规保证。实际工程必须由具备资质的专业人员依据适用规范和现场条件进行核实。',
  },
  groups: {
    power: '功率',
    cables: '电缆',
    transformers: '变压器',
    instrumentTransformers: '互感器',
    powerQuality: '电能质量',
    renewables: '新能源与储能',
    units: '单位',
  },
  status: {
    pass: '限值内',
    warning: '需注意',
    fail: '超限',
    notChecked: '未校核',
  },
  dataSource: {
    example: '示例数据',
    unverified: '用户数据未核实',
    none: '仅使用输入值',
  },
  packDeleted: '电缆库已删除',
  materials: {
    Cu: '铜',
    Al: '铝',
  },
  result: {
    warnings: '警告',
    checks: '校核结果',
    steps: '计算过程',
    assumptions: '假设条件',
    conductorOptions: '导线比较',
    limit: '限值 {{limit}}',
  },
  triangle: {
    title: '功率三角形',
    active: '有功功率',
    before: '补偿前',
    after: '补偿后',
    capacitor: '电容器',
    remaining: '剩余',
    apparent: '视在功率',
    reactive: '无功功率',
    description: '功率三角形：有功 {{active}}，无功 {{reactive}}，视在 {{apparent}}。',
    correctedDescription:
      '有功 {{active}} 时的功率三角形：补偿后无功由 {{reactive}} 降至 {{correctedReactive}}，视在功率由 {{apparent}} 降至 {{correctedApparent}}。',
  },
  storageErrors: {
    diskFull: '存储空间不足，未能保存。请清理后重试。',
    writeFailed: '未能保存。数据未被修改，请重试。',
  },

  optional: '（选填）',
  launchErrors: {
    newerDatabase: {
      title: '请更新 Kilovar 后再打开',
      message: '您的数据由较新版本的应用保存，未被修改。',
    },
    databaseUnavailable: {
      title: '无法打开已保存内容',
      message: '数据未丢失。请检查存储空间后重试。',
    },
  },
};
