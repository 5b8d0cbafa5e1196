import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DeviceType, HubEvent } from '../api/types';

export type TabParamList = {
  Dashboard: undefined;
  /** `date` is `yyyy-MM-dd` in the hub's zone. */
  Usage: { date?: string } | undefined;
  Cycle: undefined;
  Events: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  HomesLoading: undefined;
  HubSetup: undefined;
  JoinHome: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Alerts: { alertId?: string } | undefined;
  EventDetail: { event: HubEvent };
  Devices: undefined;
  DeviceDetail: { deviceId: string };
  AddDevice: { deviceType?: DeviceType } | undefined;
  ValveSettings: undefined;
  IrrigationSchedule: undefined;
  SystemSettings: undefined;
  TimeZone: undefined;
  NotificationSettings: undefined;
  RemoteAccess: undefined;
  Members: undefined;
  HomeSettings: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type SetupParamList = {
  SetupIntro: undefined;
  SetupScan: undefined;
  SetupSerial: undefined;
  SetupClaim: { serial: string; localAddress?: string };
  SetupName: { hubId: string };
};

export type SetupStepProps<Name extends keyof SetupParamList> =
  CompositeScreenProps<
    NativeStackScreenProps<SetupParamList, Name>,
    NativeStackScreenProps<StackParamList>
  >;

type ParamList = StackParamList & TabParamList;

export type RouteOf<Name extends keyof ParamList> = RouteProp<ParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends StackParamList {}
  }
}
