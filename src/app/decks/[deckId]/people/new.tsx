export { AddPersonScreen as default } from '@/features/people/screens/AddPersonScreen';
