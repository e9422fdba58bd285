import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MyLibraryTab = 'loans' | 'holds' | 'history';

export interface SearchParams {
  query?: string;
  field?: 'all' | 'title' | 'author' | 'isbn' | 'subject';
  availableOnly?: boolean;
  /** A new value moves the focus to the search input. */
  focusRequestId?: number;
}

export type TabParamList = {
  Home: undefined;
  Search: SearchParams | undefined;
  Seats: undefined;
  MyLibrary: { tab?: MyLibraryTab } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { itemId: string };
  Room: { roomId: string };
  SignIn: undefined;
  Permissions: undefined;
  LibraryCard: undefined;
  IsbnScanner: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
