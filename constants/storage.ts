/** The subdirectory of the document directory that holds all of the app's files. It is excluded from backups. */
export const STORAGE_DIRECTORY_NAME = 'varda';
