import { startOfDay } from 'date-fns/startOfDay';
import type { Job } from '../../jobs/model';

/** List sections, each keyed by the start of its local day. */
export function byDay(jobs: Job[]): { key: string; data: Job[] }[] {
  const days = new Map<string, Job[]>();
  for (const job of jobs) {
    const key = startOfDay(job.createdAt).toISOString();
    const day = days.get(key) ?? [];
    days.set(key, day);
    day.push(job);
  }
  return [...days].map(([key, data]) => ({ key, data }));
}
