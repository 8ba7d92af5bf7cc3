import { createMessage, type Message } from '@/i18n/displayValue';

import type { TableCell } from '../../core/result';
import { describePowerFactor, isLeading } from '../describeValues';
import { describeOrder } from '../harmonics/resonance';
import type { SectionContext, Source } from '../types';
import type { Stage } from './listStages';

/** Above this stage count, repeating four formulas for every row would bury the other steps. */
const MAXIMUM_FULLY_EXPLAINED_STAGE_COUNT = 6;

function createRow(stage: Stage, targetPowerFactor: number, source?: Source): TableCell[] {
  const { kvar, currentA, resonanceOrder, nearbyHarmonic } = stage;
  const cells: TableCell[] = [
    { value: { value: kvar, unit: 'kvar' } },
    {
      value: describePowerFactor(stage, targetPowerFactor),
      status: isLeading(stage) ? 'warning' : undefined,
    },
  ];
  if (currentA !== undefined) cells.push({ value: { value: currentA, unit: 'A' } });
  if (source && resonanceOrder !== undefined) {
    cells.push({
      value: describeOrder(resonanceOrder, source),
      status: nearbyHarmonic === undefined ? undefined : 'warning',
    });
  }
  return cells;
}

/** Adds the table and the steps of its rows. The last row is the full bank, explained earlier. */
export function addStageTable(
  { builder, supply, correction }: SectionContext,
  stages: Stage[],
  source: Source | undefined,
): void {
  const isFullyExplained = stages.length <= MAXIMUM_FULLY_EXPLAINED_STAGE_COUNT;
  stages
    .slice(0, -1)
    .filter((stage) => isFullyExplained || stage.stageNumber === 1 || stage.nearbyHarmonic)
    .flatMap((stage) => stage.steps)
    .forEach((step) => builder.addStep(step));

  const columns: Message[] = [
    createMessage('powerFactor.stageTable.inService'),
    createMessage('powerFactor.abbreviation'),
  ];
  if (supply) columns.push(createMessage('form.current'));
  if (source) columns.push(createMessage('powerFactor.harmonics.order'));
  builder.addTable({
    title: createMessage('powerFactor.stageTable.title'),
    columns,
    rows: stages.map((stage) => createRow(stage, correction.target.powerFactor, source)),
    note: isFullyExplained ? undefined : createMessage('powerFactor.stageTable.note'),
  });
}
