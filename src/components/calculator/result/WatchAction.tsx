import type { ResultActionProps } from './ActionTile';

export function WatchAction(_props: ResultActionProps) {
  return null;
}
