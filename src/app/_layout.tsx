import '../../global.css';

export { AppLayout as default } from '@/features/shell/components/AppLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/screens/CrashScreen';

/** A link into a deck opens above the tabs, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
