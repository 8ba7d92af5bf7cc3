import type { report as source } from '../en/report';

export const report: typeof source = {
  types: {
    calculation: '计算报告',
    project: '项目报告',
  },
  dateAndTime: '{{date}} {{time}}',
  preparedBy: '编制：{{name}}',
  project: '项目：{{name}}',
  savedOn: '保存于 {{date}}',
  dataSourceLabel: '数据来源：',
  inputs: '输入值',
  conductorData: '导线数据',
  sourceNote: '数据出处：{{note}}',
  screeningNote:
    '共筛选 {{total}} 种导线，其中 {{passing}} 种满足全部限值。此处列出最接近结果的 {{listed}} 种。',
  summary: '汇总',
  columns: {
    calculation: '计算',
    result: '结果',
    status: '状态',
    dataSource: '数据来源',
  },
  changed: {
    badge: '与保存时不同',
    title: '此结果与保存时不同',
    body: '已用当前版本的 Kilovar 按保存的输入值重新计算，至少有一项数值或结论发生变化。保存时的结果为 {{savedValue}}。',
  },
  omitted: {
    badge: '未列入',
    title_one: '有 {{count}} 项计算未能列入报告',
    title_other: '有 {{count}} 项计算未能列入报告',
    body: '标题和原因见汇总表。',
  },
  omissionReasons: {
    unreadable: '保存的数据无法读取。',
    unknownCalculator: '当前版本的 Kilovar 没有对应的计算器。',
    invalidInputs: '其输入值已不再有效。',
  },
  exportPdf: '导出 PDF',
  preview: {
    title: '报告预览',
    share: '分享',
    print: '打印',
    changeTitle: '修改标题',
    reportTitle: '报告标题',
    titleNote: '标题显示在报告开头，并用作文件名。',
    preparing: '正在生成报告',
    progress: '已完成 {{completed}} 项，共 {{total}} 项',
    goBack: '返回',
    exportErrors: {
      share: '无法分享 PDF。请确认手机有可用存储空间后重试。',
      print: '无法打印 PDF。请检查打印机和手机存储空间后重试。',
    },
    problems: {
      failed: {
        title: '无法生成报告',
        message: '输入值和已保存内容均未改变，请重试。',
      },
      missing: {
        title: '此内容已不存在',
        message: '它已被删除。请返回并选择其他计算或项目。',
      },
      empty: {
        title: '暂无可导出的内容',
        message: '请先将计算保存到此项目，然后再导出。',
      },
      tooLarge: {
        title: '项目过大，无法导出为一个 PDF',
        message: '一份报告最多包含 {{limit}} 项计算。请将部分计算移到其他项目后分别导出。',
      },
      unreadable: {
        title: '无法读取此计算',
        message: '保存的数据已损坏。请重新输入后再导出。',
      },
      unknownCalculator: {
        title: '请更新 Kilovar 后再导出',
        message: '当前版本没有此计算所用的计算器。',
      },
      invalidInputs: {
        title: '输入值已不再有效',
        message: '请打开此计算，更正标出的字段后重新导出。',
      },
    },
  },
};
