export { UnknownLinkScreen as default } from '@/features/shell/screens/UnknownLinkScreen';
