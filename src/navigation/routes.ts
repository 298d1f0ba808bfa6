import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type SelectionMode = 'delete' | 'extract' | 'combine';

export type TabRoutes = {
  Projects: undefined;
  PhotoResize: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: { projectId: string; selectionMode?: SelectionMode };
  /** A null `projectId` starts a new project. */
  Scanner: { projectId: string | null; method: 'scanner' | 'camera' };
  /** `pageId` is a source page, which may be one side of a composite. */
  Corners: { projectId: string; pageId: string };
  PageTool: { projectId: string; pageId: string };
  FormFill: { projectId: string };
  Export: { projectId: string };
  ExportPreview: { projectId: string };
  Signatures: undefined;
  NewSignature: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
