export { useKeyboardShown } from '@/components/kit/useKeyboardShown';
