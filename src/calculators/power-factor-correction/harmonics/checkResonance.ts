import { createMessage, type DisplayValue, type Message } from '@/i18n/displayValue';

import type { Check } from '../../core/result';
import type { ResultBuilder } from '../../core/ResultBuilder';
import type { Stage } from '../bank/listStages';
import { describeStageCount } from '../describeValues';
import type { Installation, ShortCircuitSource } from '../types';
import {
  describeOrder,
  findNearbyHarmonic,
  getUpperBound,
  listExcitableHarmonics,
  type Harmonic,
} from './resonance';

/** Consecutive switching states that resonate near the same harmonic. */
interface Resonance {
  harmonic: Harmonic;
  firstOrder: number;
  description: Message;
}

function describeHarmonic(harmonic: Harmonic): Message {
  return createMessage(`powerFactor.harmonics.ordinals.h${harmonic}`);
}

function joinWithAnd(items: DisplayValue[]): DisplayValue {
  if (items.length < 2) return { items };
  return createMessage('powerFactor.harmonics.and', {
    first: { items: items.slice(0, -1) },
    last: { items: items.slice(-1) },
  });
}

/** The order falls with every stage, so the stages near one harmonic are consecutive. */
function listStageResonances(stages: Stage[], source: ShortCircuitSource): Resonance[] {
  const resonances = new Map<Harmonic, Resonance & { firstStageNumber: number }>();
  for (const { stageNumber, resonanceOrder, nearbyHarmonic: harmonic } of stages) {
    if (harmonic === undefined || resonanceOrder === undefined) continue;
    const order = describeOrder(resonanceOrder, source);
    const inService = describeStageCount(stageNumber);
    const resonance = resonances.get(harmonic);
    if (resonance) {
      resonance.description = createMessage('powerFactor.harmonics.orderRange', {
        firstOrder: describeOrder(resonance.firstOrder, source),
        firstStageCount: resonance.firstStageNumber,
        order,
        inService,
      });
    } else {
      resonances.set(harmonic, {
        harmonic,
        firstOrder: resonanceOrder,
        firstStageNumber: stageNumber,
        description: createMessage('powerFactor.harmonics.singleOrder', { order, inService }),
      });
    }
  }
  return [...resonances.values()];
}

function listUnstagedResonances(
  order: number,
  kvar: number,
  source: ShortCircuitSource,
): Resonance[] {
  const harmonic = findNearbyHarmonic(order, 0);
  if (harmonic === undefined) return [];
  const description = createMessage('powerFactor.harmonics.singleOrder', {
    order: describeOrder(order, source),
    inService: { value: kvar, unit: 'kvar' },
  });
  return [{ harmonic, firstOrder: order, description }];
}

function addResonanceWarning(
  builder: ResultBuilder,
  resonances: Resonance[],
  hasReactor: boolean,
): void {
  const harmonics = resonances.map(({ harmonic }) => harmonic).reverse();
  const isExpected = (harmonic: Harmonic) => hasReactor && harmonic === 3;
  const advice: Message[] = [];
  if (!harmonics.every(isExpected)) advice.push(createMessage('powerFactor.harmonics.advice'));
  if (harmonics.some(isExpected)) advice.push(createMessage('powerFactor.harmonics.thirdAdvice'));
  builder.addWarning('powerFactor.warnings.harmonicResonance', {
    harmonics: joinWithAnd(harmonics.map(describeHarmonic)),
    resonances: joinWithAnd(resonances.map(({ description }) => description)),
    advice: { items: advice, separator: ' ' },
  });
}

function evaluateWithoutResonance(
  source: ShortCircuitSource,
  detuningRatio: number,
): Pick<Check, 'status' | 'caption'> {
  if (listExcitableHarmonics(detuningRatio).length === 0) {
    return { status: 'pass', caption: createMessage('powerFactor.harmonics.tunedBelowThird') };
  }
  return source.isUpstreamKnown
    ? { status: 'pass', caption: createMessage('powerFactor.harmonics.clearOfHarmonics') }
    : { status: 'notChecked', caption: createMessage('powerFactor.harmonics.upstreamNeeded') };
}

/** Checks every stage, or `resonanceOrder` alone if `stages` is empty because there is no bank. */
export function checkResonance(
  builder: ResultBuilder,
  source: ShortCircuitSource,
  { kvar, detuningRatio }: Installation,
  stages: Stage[],
  resonanceOrder: number,
): void {
  const resonances =
    stages.length > 0
      ? listStageResonances(stages, source)
      : listUnstagedResonances(resonanceOrder, kvar, source);
  const check = {
    id: 'resonance',
    label: createMessage('powerFactor.harmonics.order'),
    limit: null,
    bound: getUpperBound(source),
  };

  // The lowest harmonic is the strongest in most loads, and the full bank is the nearest to it.
  const lowestResonance = resonances.at(-1);
  if (!lowestResonance) {
    const verdict = evaluateWithoutResonance(source, detuningRatio);
    builder.addCheck({ ...check, ...verdict, value: resonanceOrder });
    return;
  }
  addResonanceWarning(builder, resonances, detuningRatio > 0);
  builder.addCheck({
    ...check,
    status: 'warning',
    value: lowestResonance.firstOrder,
    caption: createMessage('powerFactor.harmonics.nearHarmonic', {
      harmonic: describeHarmonic(lowestResonance.harmonic),
    }),
  });
}
