import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Tool } from '../jobs/model';

export type Routes = Record<Tool, undefined> & {
  home: undefined;
  picker: { tool: Tool };
  progress: { jobId: string };
  result: { jobId: string };
  compare: { jobId: string; itemId: string };
  history: undefined;
  settings: undefined;
  language: undefined;
  privacy: undefined;
  licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

export type Navigation = StackNavigationProp<Routes>;
