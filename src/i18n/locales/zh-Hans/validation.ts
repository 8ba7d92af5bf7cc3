import type { validation as source } from '../en/validation';

export const validation: typeof source = {
  required: '此项必填。',
  choiceRequired: '请选择一项。',
  conductorRequired: '请选择导线。',
  packRequired: '请选择电缆库。',
  tooManyConductors: '最多选择 {{limit}} 种导线。',
  unknownUnit: '请选择单位。',
  notNumeric: '请输入数字，不要带单位或字母。',
  ambiguousNumber: '{{text}} 有两种读法。请输入 {{groupedReading}} 或 {{decimalReading}}。',
  notInteger: '请输入整数。',
  notPositive: '请输入大于 0 的数值。',
  belowMinimum: '不能小于 {{limit}}。',
  aboveMaximum: '不能大于 {{limit}}。',
  powerFactorRange: '功率因数必须大于 0 且不超过 1。',
  powerFactorAsPercent: '功率因数必须大于 0 且不超过 1。是否应为 {{suggestion}}？',
  impedancePerUnit: '该值像是标幺值，请按百分数输入。是否应为 {{suggestion}}？',
  solvedValueTooLarge: '按这些输入得到 {{value}}，超过上限 {{limit}}。请检查数值和单位。',
};
