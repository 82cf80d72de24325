/** The navigation state of a running job: nothing lies between it and Home. */
export const showingProgress = (jobId: string) => ({
  routes: [
    { name: 'home' as const },
    { name: 'progress' as const, params: { jobId } },
  ],
});
