import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Camera: undefined;
  Saved: undefined;
  Map: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Paywall: undefined;
  BookmarkEditor: {bookmarkId: string; focusesNote?: boolean};
  MemoEditor: {memoId: string};
  OfflineAreas: undefined;
  Credits: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
