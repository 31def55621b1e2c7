import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Checklist: undefined;
  Items: { focusesSearch: boolean } | undefined;
  /** Without `itemId`, creates an item whose date starts on `date`. The picker returns `iconId`. */
  ItemEditor: { itemId?: string; date?: string; iconId?: string } | undefined;
  IconPicker: { iconId: string };
  Settings: undefined;
  PlaceEditor: { placeId: string } | undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;
