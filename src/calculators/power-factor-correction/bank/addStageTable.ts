import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import type { TableCell } from '../../core/result';
import { describePowerFactor, describeTableHeading, isLeading } from '../describeValues';
import type { SectionContext, ShortCircuitSource } from '../types';
import type { Stage } from './listStages';

/** Above this stage count, repeating four formulas for every row would bury the other steps. */
const MAXIMUM_FULLY_EXPLAINED_STAGE_COUNT = 6;

function createRow(stage: Stage, targetPowerFactor: number): TableCell[] {
  const { kvar, currentA, resonanceOrder, nearbyHarmonic } = stage;
  const cells: TableCell[] = [
    { value: kvar },
    {
      value: describePowerFactor(stage, targetPowerFactor),
      status: isLeading(stage) ? 'warning' : undefined,
    },
  ];
  if (currentA !== undefined) cells.push({ value: currentA });
  if (resonanceOrder !== undefined) {
    cells.push({
      value: resonanceOrder,
      status: nearbyHarmonic === undefined ? undefined : 'warning',
    });
  }
  return cells;
}

/** Adds the table and the steps of its rows. The last row is the full bank, explained earlier. */
export function addStageTable(
  { builder, supply, correction }: SectionContext,
  stages: Stage[],
  source: ShortCircuitSource | undefined,
): void {
  const isFullyExplained = stages.length <= MAXIMUM_FULLY_EXPLAINED_STAGE_COUNT;
  stages
    .slice(0, -1)
    .filter((stage) => isFullyExplained || stage.stageNumber === 1 || stage.nearbyHarmonic)
    .flatMap((stage) => stage.steps)
    .forEach((step) => builder.addStep(step));

  const columns: DisplayValue[] = [
    describeTableHeading('powerFactor.stageTable.inService', 'kvar'),
    createMessage('powerFactor.abbreviation'),
  ];
  if (supply) columns.push(describeTableHeading('form.current', 'A'));
  if (source) {
    const name = source.isUpstreamKnown ? 'order' : 'orderAtMost';
    columns.push(createMessage(`powerFactor.stageTable.${name}`));
  }
  builder.addTable({
    title: createMessage('powerFactor.stageTable.title'),
    columns,
    rows: stages.map((stage) => createRow(stage, correction.target.powerFactor)),
    note: isFullyExplained ? undefined : createMessage('powerFactor.stageTable.note'),
  });
}
