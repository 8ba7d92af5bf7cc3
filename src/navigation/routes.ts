import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReportSource } from '@/reports/report';

// A type alias, because React Navigation needs the implicit index signature.
export type RouteParameters = {
  Home: undefined;
  Calculator: { calculatorId: string; reportTitle?: string };
  SavedCalculation: { recordId: string; reportTitle?: string };
  SavedWork: undefined;
  Project: { projectId: string };
  ReportPreview: { source: ReportSource };
  CablePacks: undefined;
  /** Without `packId` the editor creates a pack. */
  CablePackEditor: { packId?: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export type StackRoute = {
  [Name in keyof RouteParameters]: RouteParameters[Name] extends undefined
    ? { name: Name; params?: undefined }
    : { name: Name; params: RouteParameters[Name] };
}[keyof RouteParameters];

export const HOME_ROUTE: StackRoute = { name: 'Home' };
