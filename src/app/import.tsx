export { PdfImportScreen as default } from '@/features/import/screens/PdfImportScreen';
