export { exportClients } from './export';
export { getImport, previewImport, startImport } from './import';
