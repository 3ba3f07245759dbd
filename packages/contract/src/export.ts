export const EXPORT_PATH = '/v1/family/export';
export const EXPORT_FILE_NAME = 'family-safety-export.zip';
