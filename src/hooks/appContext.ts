import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Formats } from '../i18n/formats';
import type { Services } from '../services/types';
import type { Stores } from '../stores/createStores';
import type { JobsState } from '../stores/jobsStore';
import type { PrefsState } from '../stores/prefsStore';
import type { SelectionState } from '../stores/selectionStore';

export const AppContext = createContext<{
  services: Services;
  stores: Stores;
  formats: Formats;
} | null>(null);

function useApp() {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('Rendered outside of App');
  }
  return app;
}

export const useServices = () => useApp().services;
export const useStores = () => useApp().stores;
export const useFormats = () => useApp().formats;

export const useJobs = <Slice>(select: (state: JobsState) => Slice) =>
  useStore(useStores().jobs, select);

export const usePrefs = <Slice>(select: (state: PrefsState) => Slice) =>
  useStore(useStores().prefs, select);

export const useSelection = <Slice>(select: (state: SelectionState) => Slice) =>
  useStore(useStores().selection, select);

export const useJob = (jobId: string) =>
  useJobs(({ jobs }) => jobs.find(job => job.id === jobId));
