import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AddressParamList } from '../modules/address';
import type { AuthParamList } from '../modules/auth';
import type { DispatchParamList } from '../modules/dispatch';
import type { HistoryParamList } from '../modules/history';
import type { PassengerParamList } from '../modules/passenger';
import type { RouteParamList } from '../modules/route';
import type { TripParamList } from '../modules/trip';
import type { UserParamList } from '../modules/user';

export type CoordinatorTabParamList = {
  TripsTab: undefined;
  PassengersTab: undefined;
  RoutesTab: undefined;
  HistoryTab: undefined;
  SettingsTab: undefined;
};

export type FamilyTabParamList = {
  StatusTab: undefined;
  NoticesTab: undefined;
  SettingsTab: undefined;
};

/** Each module declares the parameters of its own screens. */
export type RootStackParamList = {
  CoordinatorHome: NavigatorScreenParams<CoordinatorTabParamList> | undefined;
  FamilyHome: NavigatorScreenParams<FamilyTabParamList> | undefined;
  Settings: undefined;
} & AddressParamList &
  AuthParamList &
  DispatchParamList &
  HistoryParamList &
  PassengerParamList &
  RouteParamList &
  TripParamList &
  UserParamList;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

/** The component of every route in `ParamList`. */
export type StackScreens<ParamList> = {
  [Name in keyof ParamList & keyof RootStackParamList]: ComponentType<
    ScreenProps<Name>
  >;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` throughout the app.
    interface RootParamList extends RootStackParamList {}
  }
}
