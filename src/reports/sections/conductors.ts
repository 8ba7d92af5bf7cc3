import { describePackName, describeSourceNote } from '@/cable-packs/examplePack';
import { describeAmpacityData, describeImpedanceData } from '@/calculators/cables/descriptions';
import type { DisplayValue } from '@/i18n/displayValue';
import { describeConductor, type ConductorSnapshot } from '@/calculators/core/conductor';
import type {
  CalculationResult,
  ConductorMetric,
  ConductorOption,
} from '@/calculators/core/result';
import type { Formatter } from '@/i18n/formatter';

import {
  renderBadge,
  renderDataSourceBadge,
  renderGauge,
  renderMultilineText,
  renderNote,
  renderSection,
  renderStatusBadge,
  renderTable,
} from '../elements';
import { markup, type Content, type Markup } from '../markup';

/** As many rows as fit on one page with their heading. */
const MAXIMUM_OPTION_COUNT = 16;
const DATA_COLUMNS = ['conductor', 'area', 'resistance', 'reactance', 'ampacity'] as const;

/** Returns all of a short list. Of a long one, returns those that the result does not fold away. */
function selectListedOptions(options: ConductorOption[]): ConductorOption[] {
  return options.length <= MAXIMUM_OPTION_COUNT
    ? options
    : options.filter(({ isFolded }) => !isFolded);
}

function renderMetric({ value, status, gauge }: ConductorMetric, formatter: Formatter): Content {
  return [formatter.formatValue(value), gauge && renderGauge(gauge, status)];
}

function listOptionCells(option: ConductorOption, formatter: Formatter): Content[] {
  const { t, formatValue } = formatter;
  const { conductor, metrics, status, statusLabel, isHeadline } = option;
  return [
    [
      formatValue(describeConductor(conductor)),
      isHeadline && [' ', renderBadge('accent', t('report.columns.result'))],
      renderNote(formatValue(describePackName(conductor))),
    ],
    ...metrics.map((metric) => renderMetric(metric, formatter)),
    renderStatusBadge(status, formatter, formatValue(statusLabel)),
  ];
}

export function renderConductorOptions(
  { conductorOptions: options = [] }: CalculationResult,
  formatter: Formatter,
): Content {
  const { t, formatValue } = formatter;
  const listedOptions = selectListedOptions(options);
  const [firstOption] = listedOptions;
  if (!firstOption) return undefined;

  const table = renderTable(
    [
      t('cables.conductor'),
      ...firstOption.metrics.map(({ label }) => formatValue(label)),
      t('report.columns.status'),
    ],
    listedOptions.map((option) => listOptionCells(option, formatter)),
    'options stacking',
  );
  const screeningNote = t('report.screeningNote', {
    listed: formatValue(listedOptions.length),
    total: formatValue(options.length),
    passing: formatValue(options.filter(({ status }) => status === 'pass').length),
  });
  return renderSection(t('common.result.conductorOptions'), [
    markup`
      ${table}
      ${renderNote(t('cables.options.gaugeNote'))}
      ${listedOptions.length < options.length && renderNote(screeningNote)}`,
  ]);
}

/** The values have the precision with which the steps quote them. */
function listDataCells(conductor: ConductorSnapshot, formatter: Formatter): Content[] {
  const values: DisplayValue[] = [
    describeConductor(conductor),
    { value: conductor.areaMm2, unit: 'mm2' },
    describeImpedanceData(conductor.resistanceOhmPerKm, conductor),
    describeImpedanceData(conductor.reactanceOhmPerKm, conductor),
    describeAmpacityData(conductor),
  ];
  return values.map(formatter.formatValue);
}

function renderPackHeading(
  conductor: ConductorSnapshot,
  isDeleted: boolean,
  formatter: Formatter,
): Markup {
  const { t, formatValue } = formatter;
  const sourceNote = formatValue(describeSourceNote(conductor)).trim() || t('cables.notGiven');
  return markup`
    <h3>
      <bdi>${formatValue(describePackName(conductor))}</bdi>
      ${renderDataSourceBadge(conductor.verification, formatter)}
      ${isDeleted && renderBadge('neutral', t('common.packDeleted'))}
    </h3>
    ${renderMultilineText(t('report.sourceNote', { note: sourceNote }))}`;
}

/** Lists the values of the conductors that the report names, under the pack that each came from. */
export function renderConductorData(
  result: CalculationResult,
  deletedPackIds: readonly string[],
  formatter: Formatter,
): Content {
  const { t } = formatter;
  const conductors = result.conductorOptions
    ? selectListedOptions(result.conductorOptions).map(({ conductor }) => conductor)
    : result.conductors;
  const headers = DATA_COLUMNS.map((column) => t(`cables.${column}`));
  const oneConductorPerPack = new Map(conductors.map((conductor) => [conductor.packId, conductor]));

  const packs = [...oneConductorPerPack].map(([packId, packConductor]) => {
    const rows = conductors
      .filter((conductor) => conductor.packId === packId)
      .map((conductor) => listDataCells(conductor, formatter));
    return markup`
      <div class="pack unbreakable">
        ${renderPackHeading(packConductor, deletedPackIds.includes(packId), formatter)}
        ${renderTable(headers, rows, 'stacking')}
      </div>`;
  });
  return renderSection(t('report.conductorData'), packs);
}
