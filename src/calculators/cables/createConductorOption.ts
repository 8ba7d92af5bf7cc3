import { createMessage, type Message } from '@/i18n/displayValue';

import { createGauge } from '../core/figures';
import type { ConductorOption } from '../core/result';
import type { Circuit } from './circuit';
import { describeDropPercent, describeEnteredPercent, describeMargin } from './descriptions';
import type { Screening } from './screenConductor';
import { getReferenceDropPercent } from './selectConductor';

/** Names the most serious finding. */
function describeStatus(circuit: Circuit, screening: Screening): Message {
  if (screening.ampacityStatus === 'fail') return createMessage('cables.status.failsAmpacity');
  if (screening.exceedsSupply) return createMessage('cables.status.dropExceedsSupply');
  if (screening.branchDropStatus === 'warning') {
    const limit = describeEnteredPercent(circuit.branchLimitPercent);
    return createMessage('cables.status.branchDropExceeded', { limit });
  }
  if (screening.totalDropStatus === 'warning') {
    const limit = describeEnteredPercent(circuit.totalLimitPercent);
    return createMessage('cables.status.totalDropExceeded', { limit });
  }
  if (!screening.ampacity) return createMessage('cables.status.ampacityMissing');
  if (screening.isLowerBound) return createMessage('cables.status.reactanceMissing');
  return createMessage('common.status.pass');
}

export function createConductorOption(
  circuit: Circuit,
  screening: Screening,
  { isHeadline, isFolded }: Pick<ConductorOption, 'isHeadline' | 'isFolded'>,
): ConductorOption {
  const { conductor, dropPercent, ampacity, status } = screening;
  return {
    conductor,
    dropPercent,
    ampacityMarginA: ampacity ? ampacity.marginA : null,
    status,
    statusLabel: describeStatus(circuit, screening),
    metrics: [
      {
        label: createMessage('cables.shortDrop'),
        value: describeDropPercent(circuit, screening),
        status: screening.dropStatus,
        gauge: createGauge(dropPercent, [getReferenceDropPercent(circuit)]),
      },
      {
        label: createMessage('cables.shortMargin'),
        value: describeMargin(screening),
        status: screening.ampacityStatus,
        ...(ampacity && { gauge: createGauge(circuit.designCurrentA, [ampacity.usableA]) }),
      },
    ],
    isHeadline,
    isFolded,
  };
}
