import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type UnitTabParams = {
  Plans: undefined;
  Audits: undefined;
  Burns: undefined;
  Stewardship: undefined;
};

export type ExportScope =
  | { kind: 'plan'; planId: string }
  | { kind: 'audit'; auditId: string }
  | { kind: 'burn'; burnId: string }
  | { kind: 'stewardship'; unitId: string }
  | { kind: 'unit'; unitId: string }
  | { kind: 'client'; clientName: string };

/** The kinds of log entry that a user writes. */
export type ManualEntryKind =
  | 'ignition_start'
  | 'ignition_end'
  | 'weather'
  | 'behavior'
  | 'spot'
  | 'mopup'
  | 'smoke'
  | 'note'
  | 'checklist'
  | 'notification';

export type CallContact = { name: string; role: string | null; phone: string | null };

/** An unsaved entry form. The route carries its content, so that the form opens without a read. */
export type EntryDraftParam = { id: string; json: string };

export type RootStackParams = {
  // auth
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };

  // home, unit-detail and units
  Home: undefined;
  UnitDetail: { unitId: string } & Partial<NavigatorScreenParams<UnitTabParams>>;
  UnitEditor: { unitId: string } | undefined;

  // plans
  Plan: { planId: string };
  PlanCreate: { unitId: string };
  PlanDuplicate: { planId: string; sourceUnitId: string };
  PlanFinalize: { planId: string };
  PlanSection: { planId: string; sectionKey: string; fieldKey?: string };

  // audits
  AuditWizard: { unitId: string };
  Audit: { auditId: string };

  // burns
  BurnStart: { unitId: string; planId?: string };
  BurnLog: { burnId: string };
  BurnCallList: { burnId: string };
  BurnDetails: { burnId: string };
  BurnDetailsEditor: { burnId: string };
  BurnCompletion: { burnId: string };
  LogEntry: { entryId: string };
  LogEntryEditor: {
    burnId: string;
    kind: ManualEntryKind;
    contact?: CallContact;
    draft?: EntryDraftParam;
  };
  LogEntryCorrection: { entryId: string; draft?: EntryDraftParam };

  // weather
  BurnWindows: { planId: string };

  // stewardship
  TreeEditor: { unitId: string; recordId?: string };
  WaterEditor: { unitId: string; recordId?: string };
  SpeciesEditor: { unitId: string; recordId?: string };

  // export
  Export: { scope: ExportScope };

  // settings
  Settings: undefined;
  RecentlyDeleted: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof RootStackParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;
export type ScreenRegistry = { [Name in RouteName]: ComponentType<ScreenProps<Name>> };

/** Press handlers that read a screen's data on press-in, and open it on release. */
export interface ScreenLink {
  onPressIn(): void;
  onPress(): void;
}

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
