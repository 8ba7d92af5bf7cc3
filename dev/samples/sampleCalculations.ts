import { createSnapshots, type CablePack } from '@/cable-packs/cablePack';
import { runCalculator } from '@/calculators';
import type { FormValues } from '@/calculators/core/fields';
import type { CalculationResult } from '@/calculators/core/result';
import { getCalculator } from '@/calculators/registry';

function createSamplePack(id: string, name: string, sourceNote: string): CablePack {
  const rows = [
    ['2', 33.63, 0.66, 0.148, 115],
    ['1/0', 53.48, 0.4, 0.144, 150],
    ['4/0', 107.22, 0.207, 0.135, 230],
  ] as const;
  const conductors = rows.map(
    ([sizeLabel, areaMm2, resistanceOhmPerKm, reactanceOhmPerKm, ampacityA], index) => ({
      id: `${id}-${index}`,
      packId: id,
      sizeSystem: 'AWG' as const,
      material: 'Cu' as const,
      sizeLabel,
      areaMm2,
      resistanceOhmPerKm,
      reactanceOhmPerKm,
      ampacityA,
    }),
  );
  return { id, name, sourceNote, verification: 'unverified', conductors };
}

export const SAMPLE_PACK = createSamplePack('sample-pack', 'Site cable schedule', 'Sample figures');
/** Never stored, so its records show as "pack deleted". */
const DELETED_PACK = createSamplePack('deleted-pack', 'Vendor quote', 'Sample figures');

export const SAMPLE_PROJECTS = [
  {
    id: 'riverside',
    name: 'Riverside plant',
    notes:
      'Main switchboard upgrade, 480 V. Utility meter readings are from the worst month. Confirm the available fault current before the capacitor bank is ordered.',
  },
  { id: 'depot', name: 'Depot', notes: 'Fleet charging and rooftop PV, phase 1.' },
];

export interface SampleCalculation {
  calculatorId: string;
  title: string;
  projectId: string | null;
  /** Replace the calculator's example values. */
  values?: FormValues;
}

/** Newest first. Every calculator has one, with a failed check and both kinds of pack among them. */
export const SAMPLE_CALCULATIONS: SampleCalculation[] = [
  {
    calculatorId: 'power-factor-correction',
    title: 'Main switchboard bank',
    projectId: 'riverside',
  },
  {
    calculatorId: 'voltage-drop',
    title: 'Bay 3 feeder',
    projectId: 'riverside',
    values: { conductor: createSnapshots(SAMPLE_PACK)[2], current: '170' },
  },
  { calculatorId: 'ct-ratio', title: 'Main breaker CT-07', projectId: null },
  { calculatorId: 'ev-feeder', title: 'Parking lot chargers', projectId: 'depot' },
  {
    calculatorId: 'pv-string',
    title: 'Roof string A4',
    projectId: 'depot',
    values: { moduleCount: '12' },
  },
  { calculatorId: 'transformer', title: 'TX-2 full load', projectId: 'depot' },
  {
    calculatorId: 'voltage-drop',
    title: 'Pump house supply',
    projectId: 'riverside',
    values: { conductor: createSnapshots(DELETED_PACK)[0], length: '900' },
  },
  { calculatorId: 'three-phase-power', title: 'Compressor 1', projectId: 'riverside' },
  { calculatorId: 'cable-sizing', title: 'Shop subpanel feeder', projectId: 'depot' },
  { calculatorId: 'pt-ratio', title: 'Metering PT, phase B', projectId: 'riverside' },
  { calculatorId: 'battery-pcs', title: 'Storage container', projectId: 'depot' },
  { calculatorId: 'unit-conversion', title: 'Motor nameplate', projectId: null },
];

/** The inputs that differ between two samples of one kind. */
const VARIED_FIELD_NAMES = [
  'activePower',
  'current',
  'length',
  'primaryValue',
  'moduleImp',
  'ratedPower',
  'pcsPower',
  'value',
];

/** Runs the real calculator. Variant 0 is the sample itself; each further one is 0.3 % larger. */
export function calculateSample(
  { calculatorId, values }: SampleCalculation,
  variant = 0,
): CalculationResult {
  const formValues = { ...getCalculator(calculatorId).exampleValues, ...values };
  for (const name of VARIED_FIELD_NAMES) {
    const amount = Number(formValues[name]);
    if (amount) formValues[name] = String(Number((amount * (1 + 0.003 * variant)).toPrecision(4)));
  }
  const outcome = runCalculator(calculatorId, formValues, { decimalSeparator: '.' });
  if (!outcome.ok)
    throw new Error(`Invalid ${calculatorId} sample: ${JSON.stringify(outcome.errors)}`);
  return outcome.result;
}
