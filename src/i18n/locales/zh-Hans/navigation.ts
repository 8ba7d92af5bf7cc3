import type { navigation as source } from '../en/navigation';

export const navigation: typeof source = {
  screenError: {
    title: '无法显示此页面',
    message: '已保存内容未受影响。请返回首页后重试。',
    action: '返回首页',
  },
};
