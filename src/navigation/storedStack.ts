import { z } from 'zod';

import type { FormValues } from '@/calculators/core/fields';
import { findCalculator } from '@/calculators/registry';
import type { Database } from '@/services/database';
import { readAppState, writeAppState } from '@/storage/appStateRepository';
import { findCablePack } from '@/storage/cablePackRepository';
import { findCalculationSummary } from '@/storage/calculationSummaries';
import { findProject } from '@/storage/projectRepository';
import { parseInputs, serializeInputs } from '@/storage/savedInputs';

import { HOME_ROUTE, type StackRoute } from './routes';

const STACK_KEY = 'navigationStack';

const formValuesSchema = z
  .string()
  .transform(parseInputs)
  .pipe(z.custom<FormValues>((formValues) => formValues !== undefined));

/** Accepts a route only if everything that it refers to still exists. */
function createRouteSchema(database: Database): z.ZodType<StackRoute> {
  const createIdSchema = (findEntity: (id: string) => unknown) =>
    z.string().refine((id) => findEntity(id) !== undefined);
  const calculatorId = createIdSchema(findCalculator);
  const recordId = createIdSchema((id) => findCalculationSummary(database, id));
  const projectId = createIdSchema((id) => findProject(database, id));
  const packId = createIdSchema((id) => findCablePack(database, id));
  const reportTitle = z.string().optional();

  const source = z.discriminatedUnion('type', [
    z.object({
      type: z.literal('inputs'),
      calculatorId,
      formValues: formValuesSchema,
      recordId: recordId.optional(),
    }),
    z.object({ type: z.literal('record'), recordId }),
    z.object({ type: z.literal('project'), projectId }),
  ]);

  return z.discriminatedUnion('name', [
    z.object({ name: z.literal(['Home', 'SavedWork', 'CablePacks', 'Settings']) }),
    z.object({ name: z.literal('Calculator'), params: z.object({ calculatorId, reportTitle }) }),
    z.object({ name: z.literal('SavedCalculation'), params: z.object({ recordId, reportTitle }) }),
    z.object({ name: z.literal('Project'), params: z.object({ projectId }) }),
    z.object({ name: z.literal('ReportPreview'), params: z.object({ source }) }),
    z.object({
      name: z.literal('CablePackEditor'),
      params: z.object({ packId: packId.optional() }),
    }),
  ]);
}

/** Returns Home alone if no stack is stored, or if any of its routes can no longer be opened. */
export function readStoredStack(database: Database): StackRoute[] {
  const routes = readAppState(database, STACK_KEY, z.array(createRouteSchema(database)));
  return routes?.[0]?.name === 'Home' ? routes : [HOME_ROUTE];
}

function serializeRoute({ name, params }: StackRoute) {
  if (name !== 'ReportPreview' || params.source.type !== 'inputs') return { name, params };
  const formValues = serializeInputs(params.source.formValues);
  return { name, params: { source: { ...params.source, formValues } } };
}

export function writeStoredStack(database: Database, routes: readonly StackRoute[]): void {
  writeAppState(database, STACK_KEY, routes.map(serializeRoute));
}
