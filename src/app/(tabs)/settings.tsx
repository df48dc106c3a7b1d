export { AppSettingsScreen as default } from '@/features/settings/screens/AppSettingsScreen';
