export { CropScreen as default } from '@/features/crop/screens/CropScreen';
