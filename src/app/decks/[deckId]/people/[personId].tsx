export { EditPersonScreen as default } from '@/features/people/screens/EditPersonScreen';
