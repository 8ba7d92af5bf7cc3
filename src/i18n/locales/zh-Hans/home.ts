import type { home as source } from '../en/home';

export const home: typeof source = {
  savedWork: '已保存内容',
  searchLabel: '搜索计算器',
  searchPlaceholder: '搜索：压降、无功、充电桩…',
  noMatchTitle: '没有匹配的计算器',
  noMatchMessage: '请换一个更短的词，或试试“压降”“无功”等简称。',
  showAll: '显示全部计算器',
};
