import type { watch as source } from '../en/watch';

export const watch: typeof source = {
  send: '发送到手表',
  outcomes: {
    sent: '已发送，请在手表上打开 Kilovar。',
    'no-watch': '未找到手表，请确认已配对且在附近。',
    'not-installed': '手表尚未安装 Kilovar，请安装后重新发送。',
    failed: '发送失败。请确认蓝牙已开启后重试。',
  },
  moreWarnings_one: '手机上还有 {{count}} 条警告',
  moreWarnings_other: '手机上还有 {{count}} 条警告',
};
