import type { LabeledValue, Step } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';

/** Records each step and its value as the output of that name. Returns them as detail entries. */
export function addOutputSteps(
  builder: ResultBuilder,
  stepsByOutputName: Record<string, Step>,
): LabeledValue[] {
  return Object.entries(stepsByOutputName).map(([outputName, step]) => {
    builder.addOutputs({ [outputName]: builder.addStep(step) });
    return { label: step.label, value: { value: step.value, unit: step.unit } };
  });
}
