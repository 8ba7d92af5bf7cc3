import { createMessage, type DisplayValue } from '@/i18n/displayValue';
import { selectSharedFractionDigitCount } from '@/i18n/formatNumber';

import type { TableCell } from '../../core/result';
import { describePowerFactor, describeTableHeading, isLeading } from '../describeValues';
import type { SectionContext, ShortCircuitSource } from '../types';
import type { Stage } from './listStages';

/** Above this stage count, repeating four formulas for every row would bury the other steps. */
const MAXIMUM_FULLY_EXPLAINED_STAGE_COUNT = 6;

function createRows(stages: Stage[], targetPowerFactor: number): TableCell[][] {
  const countDecimals = (name: 'kvar' | 'powerFactor' | 'currentA' | 'resonanceOrder') =>
    selectSharedFractionDigitCount(stages.map((stage) => stage[name] ?? 0));
  const decimals = {
    kvar: countDecimals('kvar'),
    powerFactor: countDecimals('powerFactor'),
    currentA: countDecimals('currentA'),
    resonanceOrder: countDecimals('resonanceOrder'),
  };

  return stages.map((stage) => {
    const { kvar, currentA, resonanceOrder, nearbyHarmonic } = stage;
    const cells: TableCell[] = [
      { value: { value: kvar, fractionDigitCount: decimals.kvar } },
      {
        value: describePowerFactor(stage, targetPowerFactor, decimals.powerFactor),
        status: isLeading(stage) ? 'warning' : undefined,
      },
    ];
    if (currentA !== undefined) {
      cells.push({ value: { value: currentA, fractionDigitCount: decimals.currentA } });
    }
    if (resonanceOrder !== undefined) {
      cells.push({
        value: { value: resonanceOrder, fractionDigitCount: decimals.resonanceOrder },
        status: nearbyHarmonic === undefined ? undefined : 'warning',
      });
    }
    return cells;
  });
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
    rows: createRows(stages, correction.target.powerFactor),
    note: isFullyExplained ? undefined : createMessage('powerFactor.stageTable.note'),
  });
}
