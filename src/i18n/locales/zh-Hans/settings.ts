import type { settings as source } from '../en/settings';

export const settings: typeof source = {
  title: '设置',
  display: '显示',
  language: '语言',
  theme: '主题',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  units: '单位',
  unitSystem: '单位制',
  unitSystems: {
    metric: '公制',
    imperial: '英制',
  },
  lengthUnit: '长度单位',
  unitsNote: '空白输入框默认使用这些单位。公制使用 °C 和 mm²，英制使用 °F 和 AWG。',
  reports: '报告',
  paperSize: '纸张大小',
  paperSizes: {
    A4: 'A4',
    Letter: 'Letter',
  },
  preparedBy: '编制人',
  preparedByPlaceholder: '姓名或公司名称',
  about: '关于',
  version: '版本 {{version}}',
  disclaimer: {
    title: '免责声明',
    text: 'Kilovar 仅记录输入和计算结果。结果不构成批准、签章、验收或合规保证。实际工程必须由具备资质的专业人员依据适用规范和现场条件进行核实。本应用不含任何需授权的规范表格。',
  },
  privacy: {
    title: '隐私',
    text: 'Kilovar 无需账号，不联网，也不收集任何信息。除非您主动分享，数据只保存在本机。在 Android 上，若手表不在蓝牙范围内，发送的摘要可能经 Google Play 服务加密中转。',
  },
  backup: {
    title: '备份',
    text: '如果已开启手机的系统备份，其中会包含您保存的数据。手机丢失时，这是唯一的副本。',
  },
};
