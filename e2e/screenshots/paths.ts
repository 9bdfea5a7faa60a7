import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Holds one directory per feature and variant, with one picture per scene. */
export const SCENES_OUTPUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'scenes');
