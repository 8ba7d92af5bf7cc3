import { createMessage, type DisplayValue } from '@/i18n/displayValue';
import type { TranslationKey } from '@/i18n/translationKeys';

import type { LabeledValue, TableCell } from '../core/result';
import { describePowerFactor, describeTableHeading } from './describeValues';
import type { LineCurrents } from './supply/addSupplyResults';
import type { Bank, Correction, OperatingPoint, SectionContext } from './types';

/** Adds the power triangle and the before and after table. */
export function addComparison(
  { builder, correction }: SectionContext,
  currents: LineCurrents | undefined,
  bank: Bank | undefined,
): void {
  const { activePowerKw, initial, target, compensationKvar } = correction;
  builder.addFigure({
    type: 'triangle',
    activePowerKw,
    initial,
    corrected: { ...target, compensationKvar },
  });

  const columns: (OperatingPoint & { key: TranslationKey; currentA?: number })[] = [
    { key: 'common.triangle.before', ...initial, currentA: currents?.initialCurrentA },
    { key: 'powerFactor.comparison.target', ...target, currentA: currents?.targetCurrentA },
  ];
  if (bank) {
    const currentA = bank.achievedCurrentA;
    columns.push({ key: 'powerFactor.comparison.withBank', ...bank.achieved, currentA });
  }

  const createRow = (heading: DisplayValue, values: DisplayValue[]): TableCell[] =>
    [heading, ...values].map((value) => ({ value }));
  const rows = [
    createRow(
      createMessage('powerFactor.abbreviation'),
      columns.map((point) => describePowerFactor(point, target.powerFactor)),
    ),
    createRow(
      describeTableHeading('common.triangle.reactive', 'kvar'),
      columns.map((point) => point.reactivePowerKvar),
    ),
    createRow(
      describeTableHeading('common.triangle.apparent', 'kVA'),
      columns.map((point) => point.apparentPowerKva),
    ),
  ];
  if (currents) {
    const currentsA = columns.flatMap(({ currentA }) => currentA ?? []);
    rows.push(createRow(describeTableHeading('form.current', 'A'), currentsA));
  }

  builder.addTable({
    title: createMessage('powerFactor.comparison.title'),
    columns: [
      createMessage('powerFactor.comparison.quantity'),
      ...columns.map(({ key }) => createMessage(key)),
    ],
    rows,
    note: createMessage('powerFactor.comparison.note', {
      capacity: { value: correction.releasedCapacityKva, unit: 'kVA' },
      losses: { value: correction.lossReductionPercent, unit: 'percent' },
    }),
  });
}

/** The bank or else the benefits at the target, and the savings. */
export function listHighlights(
  correction: Correction,
  bank: Bank | undefined,
  savings: LabeledValue | undefined,
): LabeledValue[] {
  const highlights: LabeledValue[] = [];
  if (bank) {
    highlights.push(
      {
        label: createMessage('powerFactor.highlights.bank'),
        value: {
          items: [bank.stageCount, { value: bank.stageSizeKvar, unit: 'kvar' }],
          separator: ' × ',
        },
      },
      {
        label: createMessage('powerFactor.highlights.achievedPowerFactor'),
        value: describePowerFactor(bank.achieved, correction.target.powerFactor),
      },
    );
  }
  if (savings) highlights.push(savings);
  // These two hold at the target, so beside a bank they would be misread as the bank's.
  if (!bank) {
    highlights.push(
      {
        label: createMessage('powerFactor.load.releasedCapacity'),
        value: { value: correction.releasedCapacityKva, unit: 'kVA' },
      },
      {
        label: createMessage('powerFactor.load.lossReduction'),
        value: { value: correction.lossReductionPercent, unit: 'percent' },
      },
    );
  }
  return highlights;
}
