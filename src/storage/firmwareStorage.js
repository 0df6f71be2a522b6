import {z} from 'zod';

import {firmwareJobSchema} from '../domain/firmwareJob';

const JOBS_KEY = 'firmwareJobs';
const PACKAGE_KEY = 'firmwarePackage';
const PACKAGE_FILE_NAME = 'firmware-package.zip';

const jobsSchema = z.array(firmwareJobSchema);

/** @typedef {z.infer<typeof packageSummarySchema>} PackageSummary */
const packageSummarySchema = z.object({
  fileName: z.string(),
  model: z.string(),
  version: z.string(),
  sha256: z.string(),
  imageSize: z.int().positive(),
});

export const readFirmwareJobs = async keyValueStore =>
  jobsSchema.parse(JSON.parse((await keyValueStore.getItem(JOBS_KEY)) ?? '[]'));

export const writeFirmwareJobs = (keyValueStore, jobs) =>
  jobs.length > 0
    ? keyValueStore.setItem(JOBS_KEY, JSON.stringify(jobs))
    : keyValueStore.removeItem(JOBS_KEY);

/** @returns {Promise<PackageSummary|null>} */
export const readPackageSummary = async keyValueStore =>
  packageSummarySchema
    .nullable()
    .parse(JSON.parse(await keyValueStore.getItem(PACKAGE_KEY)));

/** @returns {Promise<Uint8Array|null>} The archive as it was picked. */
export const readPackageCopy = files => files.readStoredFile(PACKAGE_FILE_NAME);

/** The summary is written last, so that it never describes another file. */
export const writePackageCopy = async (
  {files, keyValueStore},
  {summary, bytes},
) => {
  await keyValueStore.removeItem(PACKAGE_KEY);
  await files.writeStoredFile(PACKAGE_FILE_NAME, bytes);
  await keyValueStore.setItem(PACKAGE_KEY, JSON.stringify(summary));
};
