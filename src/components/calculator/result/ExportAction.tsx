import type { ResultActionProps } from './ActionTile';

export function ExportAction(_props: ResultActionProps) {
  return null;
}
