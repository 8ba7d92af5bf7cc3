import type { ResultActionProps } from './ActionTile';

export function SaveAction(_props: ResultActionProps) {
  return null;
}
