/** Picked copies, until their job starts. */
export const STAGING_FOLDER = 'staging';
/** A job's sources and thumbnails. */
export const SOURCES_FOLDER = 'jobs';
/** The only folder that other apps can be given files from. */
export const OUTPUTS_FOLDER = 'outputs';

export const sourcesFolder = (jobId: string) => `${SOURCES_FOLDER}/${jobId}`;
export const outputsFolder = (jobId: string) => `${OUTPUTS_FOLDER}/${jobId}`;
